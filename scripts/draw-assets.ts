import { writeFileSync } from "node:fs";

import sharp from "sharp";

import { ground, phosphor } from "../tailwind.palette.json";

// Draws the icon and the splash mark, and synthesises the shutter sound: `npx tsx scripts/draw-assets.ts`.

/** A viewfinder's corners around a map pin, above a stamp line. */
const mark = (scale: number, background: string): Buffer =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-32 -32 64 64">
    <rect x="-32" y="-32" width="64" height="64" fill="${background}"/>
    <g transform="scale(${scale})" fill="${phosphor}">
      <path d="M-22-12v-10h10M12-22h10v10M22 12v10H12M-12 22h-10V12" fill="none" stroke="${phosphor}" stroke-width="3"/>
      <path fill-rule="evenodd" d="M-6-15H6v3h3V0H6v3H3v4h-6V3h-3V0h-3v-12h3zM-3-9v6h6v-6z"/>
      <path d="M-13 11h7v3h-7zM-4 11h8v3h-8zM6 11h7v3H6z"/>
    </g>
  </svg>`);

const RATE = 22_050;

/** Two short, decaying clicks as 16-bit mono WAV. */
const shutterSound = (): Buffer => {
  const samples = Int16Array.from({ length: RATE * 0.16 }, (_, at) => {
    const seconds = (at / RATE) % 0.08;
    const ring =
      Math.sin(seconds * 13_000) + Math.sin(seconds * 23_700) + Math.sin(seconds * 5_300);
    return 9000 * ring * Math.exp(-seconds * 160);
  });
  const header = Buffer.alloc(44);
  header.write("RIFF....WAVEfmt ");
  header.write("data", 36);
  const words = {
    4: 36 + samples.byteLength,
    16: 16,
    20: 0x10001,
    24: RATE,
    28: RATE * 2,
    32: 0x100002,
    40: samples.byteLength,
  };
  for (const [offset, value] of Object.entries(words)) header.writeUInt32LE(value, Number(offset));
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
};

writeFileSync("assets/shutter.wav", shutterSound());
void sharp(mark(1, ground)).removeAlpha().toFile("assets/icon.png");
void sharp(mark(0.58, "none")).toFile("assets/mark.png");
