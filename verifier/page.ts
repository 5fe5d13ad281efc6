import { blobFile } from "../src/browser/blob-file";
import { verifyWithWebCrypto } from "../src/browser/web-ecdsa";
import type { ReadableFile } from "../src/evidence/ports";
import { checkFiles, type CheckRow, withWaiting } from "../src/evidence/verify/check-files";
import { summarise, worstFirst } from "../src/evidence/verify/summary";
import { englishText } from "../src/evidence/verify/verdict-text";
import { rowElement } from "./page-rows";

const byId = <Kind extends HTMLElement>(id: string): Kind => document.getElementById(id) as Kind;
const input = byId<HTMLInputElement>("files");

let rows: CheckRow<ReadableFile>[] = [];
let running = new AbortController();

const show = (found: typeof rows, working: boolean, message = ""): void => {
  rows = found;
  byId("working").hidden = !working;
  byId("summary").textContent = found.length > 1 ? summarise(found, englishText) : message;
  byId("proves").textContent = found.length > 0 ? englishText("proves") : "";
  byId("rows").replaceChildren(...worstFirst(found).map(rowElement));
};

const check = async (files: File[]): Promise<void> => {
  if (files.length === 0) return;
  running.abort();
  const { signal } = (running = new AbortController());
  const picks = withWaiting(rows, files.map(blobFile));
  const onProgress = (fraction: number): void =>
    void (byId<HTMLProgressElement>("progress").value = fraction || 0);
  onProgress(0);
  show([], true);
  try {
    const found = await checkFiles(picks, verifyWithWebCrypto, { onProgress, signal });
    if (!signal.aborted) show(found, false);
  } catch {
    if (!signal.aborted)
      show([], false, "A file changed or went away while it was being read. Pick it again.");
  }
};

byId("pick").onclick = () => input.click();
byId("cancel").onclick = () => {
  running.abort();
  show([], false);
};
input.onchange = () => {
  void check(Array.from(input.files ?? []));
  // Otherwise picking the same files again would raise no event.
  input.value = "";
};
document.ondragover = (event) => {
  event.preventDefault();
  document.body.classList.add("dragging");
};
document.ondragleave = () => document.body.classList.remove("dragging");
document.ondrop = (event) => {
  event.preventDefault();
  document.body.classList.remove("dragging");
  void check(Array.from(event.dataTransfer?.files ?? []));
};
