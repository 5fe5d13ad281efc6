import { fireEvent, screen } from "@testing-library/react-native";

import { renderComponent } from "../../../jest/phone/render-component";
import { RangeSlider } from "./RangeSlider";

const show = (range, onChange = jest.fn()) =>
  renderComponent(
    <RangeSlider
      testID="slider"
      label="Opacity"
      shown="50%"
      value={0.5}
      range={range}
      onChange={onChange}
    />,
  );

test("Android's 32-bit values are rounded back into the range", () => {
  const onChange = jest.fn();
  show({ min: 0.1, max: 1, step: 0.05 }, onChange);
  fireEvent(screen.getByTestId("slider"), "valueChange", Math.fround(0.1));
  expect(onChange).toHaveBeenCalledWith(0.1);
});

test("a range of one value disables it", () => {
  show({ min: 1, max: 1, step: 0.1 });
  expect(screen.getByTestId("slider").props.disabled).toBe(true);
});
