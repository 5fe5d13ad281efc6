import { screen } from "@testing-library/react-native";

import { renderComponent } from "../../../jest/phone/render-component";
import { captureSupport } from "../../../modules/capture-support";
import { checkStorageProtection } from "../../actions";
import { StorageWarning } from "./StorageWarning";

test("a failed backup exclusion is shown", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  jest.spyOn(captureSupport, "excludeFromBackup").mockRejectedValueOnce(new Error("Not permitted"));
  await checkStorageProtection();
  renderComponent(<StorageWarning />);
  expect(screen.getByTestId("storage-warning")).toHaveTextContent(/backups/);
});

test("protected storage shows nothing", async () => {
  await checkStorageProtection();
  renderComponent(<StorageWarning />);
  expect(screen.queryByTestId("storage-warning")).toBeNull();
});
