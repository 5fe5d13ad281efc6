import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import sharp from "sharp";

// Tools that we did not write, used to judge the files that we did.

const run = (program, args, options = {}) =>
  execFileSync(program, args, { encoding: "utf8", maxBuffer: 1 << 28, stdio: "pipe", ...options });

const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

/** A folder that is removed when the test file ends. */
export const scratchFolder = () => {
  folders.push(mkdtempSync(join(tmpdir(), "evidence-")));
  return folders.at(-1);
};

export const scratchFile = (name, bytes, folder = scratchFolder()) => {
  writeFileSync(join(folder, name), bytes);
  return join(folder, name);
};

export const exiftoolAll = (paths) =>
  JSON.parse(run("exiftool", ["-json", "-n", "-validate", "-warning", "-all", ...paths]));

/** ExifTool's numbers for every tag. `Validate` is "0 0 0" when there is no error or warning. */
export const exiftool = (path) => exiftoolAll([path])[0];

export const exifValidation = (path) =>
  run("exiftool", ["-s3", "-validate", "-warning", "-a", path]).trim();

export const sha256sum = (path) => run("sha256sum", [path]).slice(0, 64);

/** What OpenSSL says of a manifest's signature, by the steps that the manual gives. */
export const opensslVerdict = (path, { publicKey, signature }) => {
  const [key, signed] = [publicKey, signature].map((text) =>
    scratchFile("der", Buffer.from(text, "base64")),
  );
  return run(
    "openssl",
    ["dgst", "-sha256", "-keyform", "DER", "-verify", key, "-signature", signed],
    {
      input: sha256sum(path),
    },
  ).trim();
};

export const ffmpeg = (...args) => run("ffmpeg", ["-v", "error", "-xerror", "-y", ...args]);

export const ffprobe = (path) =>
  JSON.parse(run("ffprobe", ["-v", "error", "-of", "json", "-show_format", "-show_streams", path]));

export const unzip = (path) => {
  const folder = scratchFolder();
  run("unzip", ["-q", path, "-d", folder]);
  return folder;
};

/** Each entry's name and SHA-256, as unzip, Python's zipfile and Java's ZipInputStream read them. */
export const readByAll = (path) => {
  const folder = unzip(path);
  const lines = (text) => text.trim().split("\n").sort();
  return {
    unzip: lines(run("sh", ["-c", "ls | xargs sha256sum"], { cwd: folder })),
    python: lines(run("python3", [join(__dirname, "zip/hash_entries.py"), path])),
    java: lines(run("java", [join(__dirname, "zip/HashEntries.java"), path])),
  };
};

/** A ZIP by Python's zipfile, which takes any name. An entry is [name, bytes, "stored" or "deflated"]. */
export const pythonZip = (entries) => {
  const path = join(scratchFolder(), "made.zip");
  const given = entries.map(([name, bytes, method = "deflated"]) => [
    name,
    Buffer.from(bytes).toString("base64"),
    method,
  ]);
  run("python3", [join(__dirname, "zip/make_zip.py"), path], { input: JSON.stringify(given) });
  return path;
};

/** Info-ZIP's ZIP of all that is in a folder. */
export const infoZip = (folder, ...flags) => {
  const path = join(scratchFolder(), "made.zip");
  run("zip", ["-q", "-r", ...flags, path, "."], { cwd: folder });
  return path;
};

export const checkSums = (folder) => run("sha256sum", ["-c", "SHA256SUMS"], { cwd: folder });

/** What Tesseract reads in the bottom third of a picture, where the default stamp is. */
export const readStamp = async (picture) => {
  const { width, height } = await sharp(picture).metadata();
  const top = Math.round((height * 2) / 3);
  const strip = await sharp(picture)
    .extract({ left: 0, top, width, height: height - top })
    .greyscale()
    .png()
    .toBuffer();
  const input = await sharp(strip)
    .resize({ width: Math.round((width * 1100) / Math.min(width, height)) })
    .negate({ alpha: false })
    .png()
    .toBuffer();
  return run("tesseract", ["stdin", "stdout", "--psm", "6"], {
    input,
    env: { ...process.env, OMP_THREAD_LIMIT: "1" },
  });
};

/** The coordinates in a line of text, in either format. */
export const coordinatesIn = (line) => {
  // Tesseract now and then takes the white around a full stop for a space.
  const text = line.replace(/ ?\. ?/g, ".");
  const decimal = /(-?\d+\.\d{6}), ?(-?\d+\.\d{6})/.exec(text);
  if (decimal) return { lat: Number(decimal[1]), lon: Number(decimal[2]) };
  const angles = [...text.matchAll(/(\d+)° ?(\d\d)\D{1,2}(\d\d\.\d\d)[^\dNSEW]{1,3}([NSEW])/g)].map(
    ([, degrees, minutes, seconds, side]) =>
      ("SW".includes(side) ? -1 : 1) * (Number(degrees) + minutes / 60 + seconds / 3600),
  );
  if (angles.length !== 2) throw new Error(`No coordinates in: ${text}`);
  return { lat: angles[0], lon: angles[1] };
};

export const expectSamePlace = (a, b) => {
  expect(Math.abs(a.lat - b.lat)).toBeLessThanOrEqual(0.000002);
  expect(Math.abs(a.lon - b.lon)).toBeLessThanOrEqual(0.000002);
};

export const exifPlace = (tags) => ({ lat: tags.GPSLatitude, lon: tags.GPSLongitude });
