import { formatTime } from "../src/evidence/place/time";
import type { Checked } from "./page-checks";
import { element } from "./page-dom";

const line = (label: string, value: HTMLElement): HTMLElement =>
  element("div", {}, element("dt", { className: "label" }, `${label}: `), value);

export const summaryElement = ({ view, at }: Checked): HTMLElement => {
  const time = formatTime({ createdAt: at.toISOString(), tzOffsetMin: -at.getTimezoneOffset() });
  // So that a line never ends between a word and its number.
  const counts = view.summary
    .split(". ")
    .map((text, at, all) => element("span", {}, at < all.length - 1 ? `${text}. ` : text));
  const warning = (testId: string, text: string): HTMLElement =>
    element("dd", { className: "note", testId }, text);
  return element(
    "section",
    { className: view.tone },
    element("p", { className: "counts", testId: "verify-summary" }, ...counts),
    element(
      "dl",
      {},
      ...view.cautions.map((text) => line("Caution", warning("set-caution", text))),
      view.gaps && line("Gaps", warning("verify-gaps", view.gaps)),
      ...view.statements.map((text) =>
        line("Set", element("dd", { testId: "set-statement" }, text)),
      ),
      line("Checked", element("dd", {}, `${time}, by the clock of the device that ran the check.`)),
    ),
  );
};
