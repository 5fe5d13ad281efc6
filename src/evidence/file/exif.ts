import type { Device, Facts, LocationFix } from "../../validation";
import { toSexagesimal } from "../place/coordinates";
import { KMH_PER_MPS } from "../place/speed";
import { formatOffset, wallTime } from "../place/time";
import type { Bytes } from "../ports";
import { asciiJson } from "./text";
import {
  ascii,
  byte,
  type Directory,
  long,
  opaque,
  rational,
  short,
  writeTiff,
} from "./tiff-writer";

export const EXIF_POINTER = 0x8769;
export const GPS_POINTER = 0x8825;
export const USER_COMMENT = 0x9286;
export const ASCII_COMMENT_PREFIX = "ASCII\0\0\0";

const SECOND_PARTS = 1_000_000;
const SRGB = 1;
const UNCALIBRATED = 0xffff;

const hundredths = (value: number): ReturnType<typeof rational> =>
  rational([Math.round(value * 100), 100]);

const angleTags = (
  refTag: number,
  angle: number,
  positive: string,
  negative: string,
): Directory => {
  const parts = toSexagesimal(angle, SECOND_PARTS);
  return [
    [refTag, ascii(parts.negative ? negative : positive)],
    [
      refTag + 1,
      rational([parts.degrees, 1], [parts.minutes, 1], [parts.secondParts, SECOND_PARTS]),
    ],
  ];
};

const gpsDirectory = ({ locationStatus, speedMps, mocked }: Facts, fix: LocationFix): Directory => {
  const { altitudeM } = fix;
  const fixAt = new Date(fix.fixAt);
  return [
    [0x00, byte(2, 3, 0, 0)], // GPSVersionID
    ...angleTags(0x01, fix.lat, "N", "S"),
    ...angleTags(0x03, fix.lon, "E", "W"),
    [0x05, altitudeM === null ? null : byte(altitudeM < 0 ? 1 : 0)], // GPSAltitudeRef
    [0x06, altitudeM === null ? null : hundredths(Math.abs(altitudeM))], // GPSAltitude
    [
      0x07,
      rational([fixAt.getUTCHours(), 1], [fixAt.getUTCMinutes(), 1], [fixAt.getUTCSeconds(), 1]),
    ], // GPSTimeStamp
    [0x09, ascii(locationStatus === "fresh" && !mocked ? "A" : "V")], // GPSStatus
    [0x0c, speedMps === null ? null : ascii("K")], // GPSSpeedRef
    [0x0d, speedMps === null ? null : hundredths(speedMps * KMH_PER_MPS)], // GPSSpeed
    [0x12, ascii("WGS-84")], // GPSMapDatum
    [0x1b, mocked ? opaque(`${ASCII_COMMENT_PREFIX}simulated`) : null], // GPSProcessingMethod
    [0x1d, ascii(fix.fixAt.slice(0, 10).replace(/-/g, ":"))], // GPSDateStamp
    // Rounded up like the stamp's figure, past the noise that multiplying by 100 adds.
    [0x1f, rational([Math.ceil(fix.accuracyM * 100 - 1e-6), 100])], // GPSHPositioningError
  ];
};

/** The TIFF structure of a capture's EXIF segment. */
export const exifTiff = (facts: Facts, device: Device, isSrgb: boolean): Bytes => {
  const { date, time, millis } = wallTime(facts);
  const taken = ascii(`${date.replace(/-/g, ":")} ${time}`);
  const offset = ascii(formatOffset(facts.tzOffsetMin));
  const exif: Directory = [
    [0x9000, opaque("0232")], // ExifVersion
    [0x9003, taken], // DateTimeOriginal
    [0x9004, taken], // DateTimeDigitized
    [0x9010, offset], // OffsetTime
    [0x9011, offset], // OffsetTimeOriginal
    [0x9012, offset], // OffsetTimeDigitized
    [0x9101, opaque("\x01\x02\x03\0")], // ComponentsConfiguration
    [USER_COMMENT, opaque(ASCII_COMMENT_PREFIX + asciiJson(facts))],
    [0x9291, ascii(millis)], // SubSecTimeOriginal
    [0xa000, opaque("0100")], // FlashpixVersion
    [0xa001, short(isSrgb ? SRGB : UNCALIBRATED)], // ColorSpace
    [0xa002, long(facts.widthPx)], // PixelXDimension
    [0xa003, long(facts.heightPx)], // PixelYDimension
    [0xa420, ascii(facts.captureId.replace(/-/g, ""))], // ImageUniqueID
  ];
  return writeTiff([
    [0x010f, ascii(device.make)], // Make
    [0x0110, ascii(device.model)], // Model
    [0x0112, short(1)], // Orientation
    [0x011a, rational([72, 1])], // XResolution
    [0x011b, rational([72, 1])], // YResolution
    [0x0128, short(2)], // ResolutionUnit
    [0x0131, ascii(`Timestamped Evidence Camera ${device.appVersion}`)], // Software
    [0x0132, taken], // DateTime
    [0x0213, short(1)], // YCbCrPositioning
    [EXIF_POINTER, exif],
    [GPS_POINTER, facts.location && gpsDirectory(facts, facts.location)],
  ]);
};
