import { blobFile } from "../src/browser/blob-file";
import { watchDrops } from "../src/browser/watch-drops";
import { startPoolWorkers } from "../src/browser/worker-pool";
import { mapWithProgress, PROGRESS_EVERY_MS } from "../src/evidence/map-with-progress";
import { asPicked } from "../src/evidence/verify/archive";
import { englishText } from "../src/evidence/verify/verdict-text";
import { type Checked, type Checks, startChecks } from "./page-checks";
import { byId } from "./page-dom";
import { startPictures } from "./page-pictures";
import { summaryElement } from "./page-summary";
import { fillTable, type Table } from "./page-table";

const input = byId<HTMLInputElement>("files");
const receipt = byId<HTMLTextAreaElement>("receipt-text");

let pictures = startPictures();
let table: Table | undefined;
/** Stands for the print that is waiting for its pictures. */
let printing: object | undefined;

let progressShownMs = 0;

const drawProgress = (fraction: number): void => {
  progressShownMs = performance.now();
  byId<HTMLProgressElement>("progress").value = fraction;
};

const showProgress = (fraction: number): void => {
  if (performance.now() - progressShownMs >= PROGRESS_EVERY_MS) drawProgress(fraction);
};

const showTask = (task?: string): void => {
  printing = undefined;
  byId("working").hidden = !task;
  byId("task").textContent = task ?? "";
  drawProgress(0);
};

const showFailure = (text = ""): void =>
  void Object.assign(byId("failure"), { hidden: !text, textContent: text });

const showSet = (checked?: Checked): void => {
  table?.remove();
  table = checked && fillTable(byId("rows"), checked.view.rows, pictures);
  byId("summary").replaceChildren(checked ? summaryElement(checked) : "");
  for (const id of ["report", "print", "clear"]) byId(id).hidden = !checked;
  byId("intro").hidden = Boolean(checked);
};

const newChecks = (): Checks =>
  startChecks({
    onStart: () => {
      showFailure();
      showSet();
      showTask("Checking");
    },
    onProgress: showProgress,
    onError: (error) =>
      showFailure(`The last pick could not be checked. Pick it again. (${String(error)})`),
    onIdle: (checked) => {
      showTask();
      showSet(checked);
    },
  });
let checks = newChecks();

const printExhibit = async (): Promise<void> => {
  if (!table) return;
  showTask("Preparing the pictures");
  const own = (printing = {});
  table.finish();
  const all = table.pictures;
  await mapWithProgress(all, async ({ make }) => printing === own && make(), {
    onProgress: (done) => printing === own && showProgress(done),
  });
  if (printing !== own) return;
  showTask();
  window.print();
};

startPoolWorkers();
byId("proves").textContent = englishText("proves");
byId("pick").onclick = () => input.click();
byId("print").onclick = () => void printExhibit();
byId("cancel").onclick = () => (printing ? showTask() : checks.cancel());
byId("clear").onclick = () => {
  checks.close();
  pictures.close();
  [checks, pictures] = [newChecks(), startPictures()];
  showFailure();
  showTask();
  showSet();
  byId("pick").focus();
};
input.onchange = () => {
  checks.add(Array.from(input.files ?? [], (file) => asPicked(blobFile(file))));
  // Otherwise picking the same files again would raise no event.
  input.value = "";
};
receipt.oninput = () => (byId("check-receipt").hidden = !receipt.value);
byId("check-receipt").onclick = () => {
  checks.addText(receipt.value);
  receipt.value = "";
  byId("check-receipt").hidden = true;
};

watchDrops((files) => checks.add(files));
document.ondragover = () => document.body.classList.add("dragging");
for (const type of ["dragleave", "drop"])
  window.addEventListener(type, () => document.body.classList.remove("dragging"), true);

window.onbeforeprint = () => table?.finish();
document.onkeydown = (event) => {
  if (!table || event.key !== "p" || !(event.ctrlKey || event.metaKey)) return;
  event.preventDefault();
  void printExhibit();
};
