import type { BlobFile } from "../src/browser/blob-file";
import type { ResultView } from "../src/evidence/verify/describe-result";
import type { RowView } from "../src/evidence/verify/describe-set";
import { element } from "./page-dom";

/** The label shows where there is no column heading: on a phone, in an open row and in print. */
const factCell = (className: string, label: string, ...values: (string | undefined)[]): Node => {
  const shown = values.flatMap((value) => (value ? element("bdi", {}, value) : []));
  const cell = element("td", { className: `fact ${className}` }, ...shown);
  cell.dataset.label = label;
  return cell;
};

const reasonCell = ({ cautions, reasons }: ResultView): Node =>
  element(
    "td",
    { className: "reasons", testId: "verdict-reason" },
    ...cautions.flatMap((text) => [
      element("p", { className: "note", testId: "verdict-caution" }, text),
      " ",
    ]),
    ...reasons.map(({ text, hash }) =>
      element("p", { className: "reason" }, `${text} `, hash && element("code", {}, `${hash} `)),
    ),
  );

const detailsCell = (row: HTMLElement): Node => {
  const button = element("button", { testId: "verdict-details" }, "Details");
  button.setAttribute("aria-expanded", "false");
  button.onclick = () => button.setAttribute("aria-expanded", String(row.classList.toggle("open")));
  return element("td", { className: "details screen-only" }, button);
};

/** One row of the table. A Match among others keeps its reasons folded, and never its cautions. */
export const rowElement = (
  view: RowView<BlobFile>,
  alone: boolean,
  picture: Node | undefined,
): HTMLElement => {
  const row = element(
    "tr",
    { className: view.tone },
    element("td", { className: "picture" }, picture),
  );
  const name = factCell("name", "File", view.name);
  if ("problem" in view) {
    row.append(
      element("td", { className: "verdict" }, element("strong", {}, "Not checked")),
      name,
      element(
        "td",
        { className: "reasons" },
        element("p", { testId: "verify-problem" }, view.problem),
      ),
    );
    return row;
  }

  const { result, number, time, place, texts } = view;
  const folds = !alone && result.verdict === "match";
  row.classList.toggle("folds", folds);
  row.classList.toggle("open", alone);
  row.append(
    factCell("number", "Number", number?.toString()),
    factCell("time", "Time", time),
    factCell("place", "Place", place),
    factCell("texts", "Text", ...texts),
    element(
      "td",
      { className: "verdict" },
      element("strong", { testId: "verdict" }, result.title),
      result.cautions.length > 0 ? element("span", {}, " with cautions") : undefined,
    ),
    name,
    reasonCell(result),
  );
  if (folds) row.append(detailsCell(row));
  return row;
};
