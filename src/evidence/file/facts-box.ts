import type { Facts } from "../../validation";
import type { Bytes } from "../ports";
import { asciiJson, utf8 } from "./text";

/** The box type `uuid`, then our extended type b6e1f0c4-9d27-4a83-8f5b-c3d9a7e2418c. */
// prettier-ignore
export const FACTS_BOX_TYPE = Uint8Array.of(
  0x75, 0x75, 0x69, 0x64,
  0xb6, 0xe1, 0xf0, 0xc4, 0x9d, 0x27, 0x4a, 0x83, 0x8f, 0x5b, 0xc3, 0xd9, 0xa7, 0xe2, 0x41, 0x8c,
);

/** The MP4 box that ends a video and holds its facts. Players skip it. */
export const factsBox = (facts: Facts): Bytes => {
  const payload = utf8(asciiJson(facts));
  const box = new Uint8Array(4 + FACTS_BOX_TYPE.length + payload.length);
  new DataView(box.buffer).setUint32(0, box.length);
  box.set(FACTS_BOX_TYPE, 4);
  box.set(payload, 4 + FACTS_BOX_TYPE.length);
  return box;
};
