import type { ReadableFile } from "../src/evidence/ports";
import type { CheckRow } from "../src/evidence/verify/check-files";
import { explain, sayInEnglish as say } from "../src/evidence/verify/explain";

type Traits = { className?: string; testId?: string };

/** Strings become text nodes, so nothing from a file or a manifest is ever read as markup. */
const element = (
  tag: string,
  { className, testId }: Traits,
  ...children: (string | Node)[]
): HTMLElement => {
  const made = document.createElement(tag);
  if (className) made.className = className;
  if (testId) made.dataset.testid = testId;
  made.append(...children);
  return made;
};

export const rowElement = (row: CheckRow<ReadableFile>): HTMLElement => {
  const name = element("code", {}, row.name);
  if ("problem" in row) {
    return element(
      "article",
      {},
      name,
      element("p", { className: "problem", testId: "verify-problem" }, say(row.problem)),
    );
  }
  const { finding } = row;
  const reasons = explain(finding, say).map(({ text, hash }) =>
    element("p", {}, `${text} `, ...(hash ? [element("code", {}, hash)] : [])),
  );
  if (finding.verdict === "match")
    reasons.push(element("p", { className: "proves" }, say("proves")));
  return element(
    "article",
    { className: finding.verdict },
    element("h2", { testId: "verdict" }, say(finding.verdict)),
    name,
    element("div", { testId: "verdict-reason" }, ...reasons),
  );
};
