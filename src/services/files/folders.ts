import { openFolder } from "./files";

export const captureFolder = openFolder("captures");
export const brandFolder = openFolder("brands");
export const exportFolder = openFolder("exports");
