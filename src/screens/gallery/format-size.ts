/** In the decimal units that phones and mail services state their limits in. */
export const formatSize = (bytes: number): string => {
  if (bytes <= 999_000) return `${Math.ceil(bytes / 1e3)} kB`;
  return bytes < 999_950_000 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(2)} GB`;
};
