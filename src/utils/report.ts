/** The only log there is. Nothing leaves the device. */
export const report = (error: unknown): void => console.warn(error);
