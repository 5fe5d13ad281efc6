import { ImageFormat } from "@shopify/react-native-skia";
import { type ReactElement, useEffect, useImperativeHandle, useMemo } from "react";

import { type Bytes, writeWhole } from "../../evidence";
import { captureFolder } from "../files/folders";
import { LayerView } from "../painter/LayerView";
import { practiceScene } from "../painter/practice-scene";
import { rasterise } from "../painter/stamp-layer";
import { uprightSize, type ViewfinderProps } from "./types";

/** Stands in for the sensor alone: its JPEG goes through the same steps as a camera's. */
export const PracticeViewfinder = ({
  ref,
  size,
  turns,
  zoom,
  onInfo,
}: ViewfinderProps): ReactElement => {
  const frame = useMemo(() => uprightSize(1200, 1600, turns), [turns]);
  const scene = useMemo(() => practiceScene(frame, zoom), [frame, zoom]);
  const layers = useMemo(() => [scene], [scene]);

  useEffect(() => {
    onInfo({
      frame,
      maxZoom: Infinity,
      flashModes: ["off"],
      videoResolutions: [],
      hasOtherLens: false,
    });
    return () => onInfo(null);
  }, [frame, onInfo]);

  useImperativeHandle(
    ref,
    () => ({
      takePicture: async () => {
        const jpeg = rasterise(scene, 1, (image) => image.encodeToBytes(ImageFormat.JPEG, 95));
        return { type: "file", saveAs: (name) => writeWhole(captureFolder, name, [jpeg as Bytes]) };
      },
      prepareRecording: () => Promise.reject(new Error("Practice mode takes photos only")),
    }),
    [scene],
  );

  return <LayerView layers={layers} frame={frame} size={size} />;
};
