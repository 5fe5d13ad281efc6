export const THUMBNAIL = { width: 400, quality: 0.8 };
