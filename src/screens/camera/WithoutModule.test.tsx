import { fileURLToPath } from "node:url";

import { screen } from "@testing-library/react-native";

import { sha256sum } from "../../../jest/judges";
import { openCamera, shoot } from "../../../jest/phone/drive";
import { cacheFile, isAndroid, phone } from "../../../jest/phone/phone";
import { ONE_SHOT_HASH_BYTES } from "../../evidence";
import { protectStorage } from "../../services";
import { pickedFile } from "../../services/files/files";

jest.mock("../../../modules/capture-support", () => ({ captureSupport: null }));

test("without the native module photos work, with zoom and video disabled", async () => {
  await openCamera();
  const { path, manifest } = await shoot();
  expect(manifest).toMatchObject({ hash: sha256sum(path), zoom: 1, clockStatus: "unchecked" });
  expect(phone.camera.props.zoom).toBe(0);
  expect(screen.getByTestId("zoom").props.disabled).toBe(true);
  expect(screen.getByTestId("mode-toggle")).toBeDisabled();
});

test("a large file is still hashed, and iOS says that backups are not kept away", async () => {
  const uri = cacheFile(Buffer.alloc(ONE_SHOT_HASH_BYTES + 1, "abc"));
  expect(await pickedFile({ uri, name: "a.mp4" }).sha256()).toBe(sha256sum(fileURLToPath(uri)));
  expect(await protectStorage()).toBe(isAndroid);
});
