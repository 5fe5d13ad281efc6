import { render, screen, waitFor } from "@testing-library/react-native";

import { press } from "../../../jest/phone/drive";
import { isAndroid } from "../../../jest/phone/phone";
import { launch } from "../../app/launch";
import { useNotices } from "../../stores";
import { OnlineCheck } from "./OnlineCheck";

afterEach(() => delete process.env.EXPO_PUBLIC_VERIFIER_URL);

test("iOS refuses to upload over 200 MB and says so, where Android goes on to ask", async () => {
  process.env.EXPO_PUBLIC_VERIFIER_URL = "https://verifier.example/verify";
  await launch();
  render(<OnlineCheck file={{ size: 200 * 1024 * 1024 + 1 }} manifest={{}} localTone="good" />);
  await press("verify-online");
  await waitFor(() =>
    expect([
      Boolean(useNotices.getState().question),
      screen.queryAllByText(/200 MB/).length,
    ]).toEqual(isAndroid ? [true, 0] : [false, 1]),
  );
});
