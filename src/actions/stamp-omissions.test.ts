import { aStyle } from "../../jest/fixtures";
import { en } from "../locales/en";
import { loadStampPainter } from "../services";
import { useNotices } from "../stores";
import { warnOfStampOmissions } from "./stamp-omissions";

const lost = (role) => ({
  role,
  fileName: `lost-${role}`,
  mime: "image/png",
  opacity: 1,
  scale: 0.2,
  anchor: "TC",
});

test.each([[[]], [["watermark"]], [["logo"]], [["watermark", "logo"]]])(
  "the user is told of exactly the unreadable images: %j",
  async (roles) => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    useNotices.setState({ notice: null });
    const stop = warnOfStampOmissions();
    await loadStampPainter(aStyle(Object.fromEntries(roles.map((role) => [role, lost(role)]))));
    stop();
    expect(useNotices.getState().notice?.text ?? "").toBe(
      roles.map((role) => en.editor[`${role}Unreadable`]).join(" "),
    );
  },
);
