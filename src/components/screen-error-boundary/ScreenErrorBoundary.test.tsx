import { fireEvent, screen } from "@testing-library/react-native";

import { renderComponent } from "../../../jest/phone/render-component";
import { Readout } from "../readout/Readout";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";

test("a screen that throws is logged, and shows a card that goes back or tries again", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const logged = jest.spyOn(console, "warn").mockImplementation(() => {});
  const onBack = jest.fn();
  let broken = true;
  const Screen = () => {
    if (broken) throw new Error("Invalid time value");
    return <Readout testID="content" />;
  };
  renderComponent(
    <ScreenErrorBoundary onBack={onBack}>
      <Screen />
    </ScreenErrorBoundary>,
  );
  expect(logged).toHaveBeenCalledWith(
    "Error while showing a screen:",
    new Error("Invalid time value"),
  );
  fireEvent.press(screen.getByTestId("back"));
  expect(onBack).toHaveBeenCalled();
  broken = false;
  fireEvent.press(screen.getByTestId("screen-retry"));
  expect(await screen.findByTestId("content")).toBeOnTheScreen();
});
