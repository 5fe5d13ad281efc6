import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderComponent } from "../../../jest/phone/render-component";
import { showMinorToast, showWarning } from "../../stores";
import { Toast } from "./Toast";

afterEach(() => jest.useRealTimers());

test("a warning outlasts minor news, runs its action, and goes after 8 s", () => {
  jest.useFakeTimers();
  renderComponent(<Toast />);
  const run = jest.fn();
  act(() => showWarning("Storage is full", { label: "Open", run }));
  act(() => showMinorToast("Photo saved"));
  act(() => jest.advanceTimersByTime(7_999));
  expect(screen.getByTestId("toast")).toHaveTextContent("Storage is full");
  fireEvent.press(screen.getByText("Open"));
  expect(run).toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByTestId("toast")).toBeNull();
});
