import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderComponent } from "../../../jest/phone/render-component";
import { askToConfirm } from "../../stores";
import { ConfirmDialog } from "./ConfirmDialog";

test.each([
  ["confirm", true],
  ["decline", false],
])("pressing %s answers %s and closes it", async (button, accepted) => {
  const answer = askToConfirm("Delete it?", "Delete");
  renderComponent(<ConfirmDialog />);
  fireEvent.press(await screen.findByTestId(button));
  expect(await answer).toBe(accepted);
  await waitFor(() => expect(screen.queryByTestId("dialog")).toBeNull());
});

test("a second question declines the first", async () => {
  const first = askToConfirm("First?", "Yes");
  void askToConfirm("Second?", "Yes");
  renderComponent(<ConfirmDialog />);
  expect(await first).toBe(false);
  expect(await screen.findByText("Second?")).toBeOnTheScreen();
});
