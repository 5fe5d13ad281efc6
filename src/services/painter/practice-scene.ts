import { type SkCanvas, Skia } from "@shopify/react-native-skia";

import type { Size } from "../../evidence";
import { type Colour, palette } from "../../utils";
import { skRect, type StampLayer, withPaint } from "./stamp-layer";

/** A house front in a square of 100 units, centred on the origin. */
const drawHouse = (canvas: SkCanvas): void => {
  const block = (colour: Colour, x: number, y: number, width: number, height: number): void =>
    withPaint(palette[colour], 1, (paint) =>
      canvas.drawRect(skRect({ x, y, width, height }), paint),
    );

  withPaint(palette.caution, 1, (paint) => canvas.drawCircle(36, -38, 6, paint));
  block("divider", -100, 26, 200, 100);
  block("ground", 14, -34, 6, 14);
  const roof = Skia.Path.MakeFromSVGString("M-36 -12 L0 -36 L36 -12 Z");
  if (roof) withPaint(palette.ground, 1, (paint) => canvas.drawPath(roof, paint));
  roof?.dispose();
  block("white", -30, -12, 60, 38);
  block("alarm", -6, 6, 12, 20);
  block("muted", -6, 26, 12, 100);
  for (const [x, y] of [
    [-24, -7],
    [12, -7],
    [-24, 9],
    [12, 9],
  ] as const) {
    block("ground", x, y, 12, 11);
    for (const pane of [0.8, 6.4]) block("amber", x + pane, y + 0.8, 4.8, 9.4);
  }
  for (let x = -100; x < 100; x += 5) if (Math.abs(x + 1) > 33) block("white", x, 18, 1.6, 10);
};

/** What practice mode has in place of a camera. */
export const practiceScene = (frame: Size, zoom: number): StampLayer => ({
  key: `scene ${frame.width} ${frame.height} ${zoom}`,
  rect: { x: 0, y: 0, ...frame },
  paint: (canvas) => {
    const unit = (Math.min(frame.width, frame.height) / 100) * zoom;
    withPaint(palette.muted, 1, (paint) => canvas.drawPaint(paint));
    canvas.save();
    canvas.translate(frame.width / 2, frame.height / 2);
    canvas.scale(unit, unit);
    drawHouse(canvas);
    canvas.restore();
  },
});
