import { join } from "node:path";

export const PAGE_PATH = join(__dirname, "../dist/verifier/index.html");
