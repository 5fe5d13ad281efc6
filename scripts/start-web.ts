import { serveFolder } from "./serve-folder";

// Captures belong to the address, port included, so the port is fixed and never chosen for you.
void serveFolder("dist/web", Number(process.env.PORT ?? 8080)).then(({ url }) =>
  console.log(`Evidence Camera is at ${url}  (Ctrl+C stops it)`),
);
