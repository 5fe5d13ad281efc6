import { createHash } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { buildSync } from "esbuild";

import palette from "../tailwind.palette.json";
import { PAGE_PATH } from "./page-path";

const bundle = (entry: string): string =>
  buildSync({
    entryPoints: [join(__dirname, entry)],
    bundle: true,
    minify: true,
    write: false,
    target: "es2022",
    loader: { ".ttf": "dataurl" },
  })
    .outputFiles.map(({ text }) => text)
    .join("");

const colours = Object.entries(palette).map(([name, value]) => `--${name}:${value}`);
const style = `:root{${colours.join(";")}}${bundle("page.css")}`;
const script = bundle("page.ts");

const allow = (text: string): string =>
  `'sha256-${createHash("sha256").update(text).digest("base64")}'`;

// With no source allowed for connections, the browser itself keeps the files on the machine.
const policy = `default-src 'none'; form-action 'none'; base-uri 'none'; img-src data:; font-src data:; style-src ${allow(style)}; script-src ${allow(script)} 'wasm-unsafe-eval'`;

const page = readFileSync(join(__dirname, "page.html"), "utf8")
  .replace("{{policy}}", () => policy)
  .replace("<!-- style -->", () => `<style>${style}</style>`)
  .replace("<!-- script -->", () => `<script>${script}</script>`);

mkdirSync(dirname(PAGE_PATH), { recursive: true });
writeFileSync(PAGE_PATH, page);
console.log(`Wrote dist/verifier/index.html (${Math.round(page.length / 1024)} KB)`);
