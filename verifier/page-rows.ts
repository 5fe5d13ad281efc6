import type { ReadableFile } from "../src/evidence/ports";
import { describeResult } from "../src/evidence/verify/describe-result";
import type { CheckRow } from "../src/evidence/verify/set-rows";
import { englishText as t } from "../src/evidence/verify/verdict-text";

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
      element("p", { className: "problem", testId: "verify-problem" }, t(row.problem)),
    );
  }
  const result = describeResult(row.finding, t);
  const reasons = result.reasons.map(({ text, hash }) =>
    element("p", {}, `${text} `, ...(hash ? [element("code", {}, hash)] : [])),
  );
  const cautions = result.cautions.map((text) =>
    element("p", { className: "problem", testId: "verdict-caution" }, text),
  );
  return element(
    "article",
    { className: result.tone },
    element("h2", { testId: "verdict" }, result.title),
    name,
    element("div", { testId: "verdict-reason" }, ...cautions, ...reasons),
  );
};
