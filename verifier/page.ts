import { type BlobFile, blobFile } from "../src/browser/blob-file";
import { openZip } from "../src/browser/open-zip";
import { verifyWithWebCrypto } from "../src/browser/web-ecdsa";
import { asPicked } from "../src/evidence/verify/archive";
import { createCheckSet, EMPTY_REPORT, type SetReport } from "../src/evidence/verify/check-set";
import { describeSet } from "../src/evidence/verify/describe-set";
import { englishText } from "../src/evidence/verify/verdict-text";
import { rowElement } from "./page-rows";

const byId = <Kind extends HTMLElement>(id: string): Kind => document.getElementById(id) as Kind;
const input = byId<HTMLInputElement>("files");

const set = createCheckSet({ verify: verifyWithWebCrypto, openArchive: openZip });
let running = new AbortController();

const show = (report: SetReport<BlobFile>, working: boolean, message = ""): void => {
  const { rows, summary } = describeSet(report, englishText);
  byId("working").hidden = !working;
  byId("summary").textContent = rows.length > 0 ? summary : message;
  byId("proves").textContent = rows.length > 0 ? englishText("proves") : "";
  byId("rows").replaceChildren(...rows.map(({ row }) => rowElement(row)));
};

const check = async (files: File[]): Promise<void> => {
  if (files.length === 0) return;
  running.abort();
  const { signal } = (running = new AbortController());
  const picks = files.map(blobFile).map(asPicked);
  const onProgress = (fraction: number): void =>
    void (byId<HTMLProgressElement>("progress").value = fraction || 0);
  onProgress(0);
  show(EMPTY_REPORT, true);
  try {
    const found = await set.add(picks, { onProgress, signal });
    if (!signal.aborted) show(found, false);
  } catch {
    if (!signal.aborted)
      show(
        EMPTY_REPORT,
        false,
        "A file changed or went away while it was being read. Pick it again.",
      );
  }
};

byId("pick").onclick = () => input.click();
byId("cancel").onclick = () => {
  running.abort();
  show(EMPTY_REPORT, false);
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
