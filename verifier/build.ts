import { createHash } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { build, type Plugin } from "esbuild";

import palette from "../tailwind.palette.json";
import { PAGE_PATH } from "./page-path";

/** zod exports its messages in every language, which is over 300 KB that the page never shows. */
const withoutZodLocales: Plugin = {
  name: "without-zod-locales",
  setup: (bundler) =>
    bundler.onLoad({ filter: /zod[/\\]v4[/\\]locales[/\\]index\.js$/ }, () => ({
      contents: "export {}",
    })),
};

const bundle = async (entry: string, define: Record<string, string> = {}): Promise<string> => {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, entry)],
    bundle: true,
    minify: true,
    resolveExtensions: [".web.ts", ".ts", ".js", ".json"],
    write: false,
    target: entry.endsWith(".css") ? "safari16" : "es2022",
    loader: { ".ttf": "dataurl" },
    plugins: [withoutZodLocales],
    define,
  });
  return outputFiles.map(({ text }) => text).join("");
};

const allow = (text: string): string =>
  `'sha256-${createHash("sha256").update(text).digest("base64")}'`;

const writePage = async (): Promise<void> => {
  const colours = Object.entries(palette).map(([name, value]) => `--${name}:${value}`);
  const style = `:root{${colours.join(";")}}${await bundle("page.css")}`;
  const script = await bundle("page.ts", {
    SHRINK_WORKER_SOURCE: JSON.stringify(await bundle("page-shrink.worker.ts")),
  });

  // With no source allowed for connections, the browser itself keeps the files on the machine.
  const policy = [
    "default-src 'none'",
    "form-action 'none'",
    "base-uri 'none'",
    "img-src blob: data:",
    "media-src blob:",
    "worker-src blob:",
    "font-src data:",
    `style-src ${allow(style)}`,
    `script-src ${allow(script)} 'wasm-unsafe-eval'`,
  ].join("; ");

  const page = readFileSync(join(__dirname, "page.html"), "utf8")
    .replace("{{policy}}", () => policy)
    .replace("<!-- style -->", () => `<style>${style}</style>`)
    .replace("<!-- script -->", () => `<script>${script}</script>`);

  mkdirSync(dirname(PAGE_PATH), { recursive: true });
  writeFileSync(PAGE_PATH, page);
  console.log(`Wrote dist/verifier/index.html (${Math.round(page.length / 1024)} KB)`);
};

void writePage();
