// The records of PKWARE's APPNOTE.TXT, section 4.3.

export const LOCAL_HEADER = { signature: 0x04034b50, bytes: 30 };
export const DIRECTORY_HEADER = { signature: 0x02014b50, bytes: 46 };
export const END = { signature: 0x06054b50, bytes: 22 };
export const END_64 = { signature: 0x06064b50, bytes: 56 };
export const END_64_LOCATOR = { signature: 0x07064b50, bytes: 20 };

export const ZIP64_FIELD = 1;
/** A field that holds its greatest value has its real one in a ZIP64 record. */
export const MAX_16 = 0xffff;
export const MAX_32 = 0xffffffff;

export const STORED = 0;
export const DEFLATED = 8;

export type ZipEntry = {
  name: string;
  method: number;
  /** The MS-DOS time and date, as one number. */
  modified: number;
  crc: number;
  packedSize: number;
  size: number;
  /** Where its local header starts. */
  offset: number;
  encrypted: boolean;
};
