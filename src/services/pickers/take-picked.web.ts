import { pickedFile } from "../files/files";
import type * as Phone from "./take-picked";

export const takePicked: typeof Phone.takePicked = async (picked) => pickedFile(picked);
