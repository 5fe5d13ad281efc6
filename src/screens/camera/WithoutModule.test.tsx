import { screen } from "@testing-library/react-native";

import { sha256sum } from "../../../jest/judges";
import { openCamera, shoot } from "../../../jest/phone/drive";
import { phone } from "../../../jest/phone/phone";

jest.mock("../../../modules/capture-support", () => ({ captureSupport: null }));

test("without the native module photos work, with zoom and video disabled", async () => {
  await openCamera();
  const { path, manifest } = await shoot();
  expect(manifest).toMatchObject({ hash: sha256sum(path), zoom: 1, clockStatus: "unchecked" });
  expect(phone.camera.props.zoom).toBe(0);
  expect(screen.getByTestId("zoom").props.disabled).toBe(true);
  expect(screen.getByTestId("mode-toggle")).toBeDisabled();
});
