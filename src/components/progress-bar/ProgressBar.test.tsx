import { fireEvent, screen } from "@testing-library/react-native";

import { renderComponent } from "../../../jest/phone/render-component";
import { ProgressBar } from "./ProgressBar";

test.each([
  [0, "Checking"],
  [0.426, "Checking 43%"],
])("at %d it says %s, and can be cancelled", (fraction, text) => {
  const onCancel = jest.fn();
  renderComponent(<ProgressBar label="Checking" fraction={fraction} onCancel={onCancel} />);
  expect(screen.getByTestId("progress")).toHaveTextContent(text);
  fireEvent.press(screen.getByTestId("cancel-task"));
  expect(onCancel).toHaveBeenCalled();
});
