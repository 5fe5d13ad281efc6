import type { Bytes } from "../ports";
import { utf8 } from "./text";

/** A TIFF value with its bytes already in big-endian order. */
type Value = { type: number; count: number; bytes: Bytes };

/** Tags and their values. A value of null writes no tag; a nested directory writes a pointer. */
export type Directory = [tag: number, value: Value | Directory | null][];

const HEADER = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
const ENTRY_SIZE = 12;

const words = (numbers: number[]): Bytes => {
  const view = new DataView(new ArrayBuffer(numbers.length * 4));
  numbers.forEach((number, at) => view.setUint32(at * 4, number));
  return new Uint8Array(view.buffer);
};

export const byte = (...values: number[]): Value => ({
  type: 1,
  count: values.length,
  bytes: Uint8Array.from(values),
});

export const ascii = (text: string): Value => {
  const bytes = utf8(`${text.replace(/[^ -~]/g, "?")}\0`);
  return { type: 2, count: bytes.length, bytes };
};

export const short = (value: number): Value => ({
  type: 3,
  count: 1,
  bytes: Uint8Array.of(value >> 8, value),
});

export const long = (value: number): Value => ({ type: 4, count: 1, bytes: words([value]) });

export const rational = (...fractions: [numerator: number, denominator: number][]): Value => ({
  type: 5,
  count: fractions.length,
  bytes: words(fractions.flat()),
});

export const opaque = (text: string): Value => {
  const bytes = utf8(text);
  return { type: 7, count: bytes.length, bytes };
};

/** A whole TIFF structure, with tags in ascending order and every value at an even offset. */
export const writeTiff = (root: Directory): Bytes => {
  const pieces: [offset: number, bytes: Bytes][] = [[0, Uint8Array.from(HEADER)]];
  let end = HEADER.length;
  const store = (bytes: Bytes): number => {
    const offset = end;
    pieces.push([offset, bytes]);
    end += bytes.length + (bytes.length % 2);
    return offset;
  };

  const storeDirectory = (directory: Directory): number => {
    const entries = directory
      .flatMap(([tag, content]) => (content ? [{ tag, content }] : []))
      .sort((a, b) => a.tag - b.tag);
    const table = new Uint8Array(2 + entries.length * ENTRY_SIZE + 4);
    const view = new DataView(table.buffer);
    const offset = store(table);
    view.setUint16(0, entries.length);
    entries.forEach(({ tag, content }, index) => {
      const { type, count, bytes } = Array.isArray(content)
        ? long(storeDirectory(content))
        : content;
      const at = 2 + index * ENTRY_SIZE;
      view.setUint16(at, tag);
      view.setUint16(at + 2, type);
      view.setUint32(at + 4, count);
      if (bytes.length <= 4) table.set(bytes, at + 8);
      else view.setUint32(at + 8, store(bytes));
    });
    return offset;
  };

  storeDirectory(root);
  const tiff = new Uint8Array(end);
  for (const [offset, bytes] of pieces) tiff.set(bytes, offset);
  return tiff;
};
