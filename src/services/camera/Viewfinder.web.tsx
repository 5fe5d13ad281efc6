import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from "react";

import type { Size } from "../../evidence";
import { logError } from "../../utils";
import { holdFrame } from "../stamper/encoders";
import { stampHeldFrame } from "../stamper/stamp-held-frame";
import { prepareBrowserRecording } from "./browser-recorder";
import {
  type BrowserCamera,
  openBrowserCamera,
  troubleAfterEnd,
  troubleOf,
} from "./browser-stream";
import type { LiveCamera } from "./frame-stamper";
import { type FrameWatch, watchFrames } from "./frame-watch";
import type { ViewfinderProps } from "./types";

// expo-camera's web view asks for no size, encodes every picture as PNG, and cannot record.
export const Viewfinder = (props: ViewfinderProps): ReactElement => {
  const { ref, size, lens, mode, videoRes, zoom, lampOn, onInfo, onTrouble } = props;
  const video = useRef<HTMLVideoElement>(null);
  const [camera, setCamera] = useState<BrowserCamera>();
  const [frame, setFrame] = useState<Size>();
  const crop = camera?.zoomsItself ? 1 : zoom;
  const latestCrop = useRef(crop);
  const frames = useRef<FrameWatch>(null);

  useEffect(() => {
    const watch = video.current && watchFrames(video.current);
    frames.current = watch;
    return () => watch?.dispose();
  }, [camera]);

  useEffect(() => {
    latestCrop.current = crop;
  }, [crop]);

  useEffect(() => {
    let closed = false;
    const opening = openBrowserCamera(lens, mode, videoRes).then(
      (opened) => {
        if (closed || !video.current) return opened;
        opened.track.onended = () => void troubleAfterEnd().then(onTrouble);
        video.current.srcObject = opened.stream;
        setCamera(opened);
        return opened;
      },
      (error: DOMException) => void (closed || onTrouble(troubleOf(error))),
    );
    return () => {
      closed = true;
      setCamera(undefined);
      setFrame(undefined);
      void opening.then((opened) => opened?.track.stop());
    };
  }, [lens, mode, videoRes, onTrouble]);

  useEffect(() => {
    if (!camera || !frame) return;
    onInfo({ ...camera.info, frame });
    return () => onInfo(null);
  }, [camera, frame, onInfo]);

  useEffect(() => {
    if (camera?.zoomsItself) camera.adjust({ zoom }).catch(logError("zooming"));
  }, [camera, zoom]);

  useEffect(() => {
    if (camera?.info.flashModes.includes("torch"))
      camera.adjust({ torch: lampOn }).catch(logError("switching the torch"));
  }, [camera, lampOn]);

  useImperativeHandle(ref, () => {
    const live = (): LiveCamera & { element: HTMLVideoElement } => {
      const element = video.current;
      if (
        !camera ||
        !frame ||
        !element ||
        !frames.current ||
        camera.track.muted ||
        camera.track.readyState !== "live"
      )
        throw new Error("The camera is not delivering pictures");
      return {
        element,
        track: camera.track,
        frame,
        frames: frames.current,
        crop: () => latestCrop.current,
      };
    };
    return {
      takePicture: async () => {
        // With no wait in the usual case, the worker has the frame before the screen is redrawn.
        if (!live().frames.isCurrent()) await live().frames.next();
        const grabbed = new VideoFrame(live().element);
        const size = { width: grabbed.displayWidth, height: grabbed.displayHeight };
        const held = await holdFrame(grabbed, size, latestCrop.current);
        return { type: "frame", stamp: (snapshot, map) => stampHeldFrame(held, snapshot, map) };
      },
      prepareRecording: async (style) => prepareBrowserRecording(live(), style),
    };
  }, [camera, frame]);

  const measure = (): void => {
    const element = video.current;
    if (element?.videoWidth && !element.paused && element.readyState >= element.HAVE_CURRENT_DATA) {
      setFrame({ width: element.videoWidth, height: element.videoHeight });
    }
  };

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      onPlaying={measure}
      onResize={measure}
      style={{ ...size, transform: `scale(${crop})` }}
    />
  );
};
