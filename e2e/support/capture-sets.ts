import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import { join } from "node:path";

import { aCapture, clockAt, NOON, sensorsWith } from "../../jest/fixtures";
import { scratchFile, scratchFolder } from "../../jest/judges";

/** Captures with these numbers, taken a minute apart. */
export const numbered = (numbers, optionsOf = () => ({})) =>
  Promise.all(
    numbers.map(async (sequence) => {
      const fixAtMs = NOON + sequence * 60_000;
      return aCapture({
        sequence,
        clock: clockAt(fixAtMs + 1000),
        sensors: sensorsWith({ fixAtMs }),
        ...(await optionsOf(sequence)),
      });
    }),
  );

export const upTo = (count) => Array.from({ length: count }, (_, at) => at + 1);

/** Writes each capture and its manifest, and gives the paths. */
export const onDisk = (captures, folder = scratchFolder()) =>
  captures.flatMap(({ name, bytes, manifestText }) => [
    scratchFile(name, bytes, folder),
    scratchFile(`${name}.manifest.json`, manifestText, folder),
  ]);

export const storedZip = (captures) => {
  const path = join(scratchFolder(), "stored.zip");
  execFileSync("zip", ["-q0j", path, ...onDisk(captures)]);
  return path;
};

/** As a Mac repacks a set: compressed, in folders, and with its own files added. */
export const repackedZip = (captures) => {
  const root = scratchFolder();
  const [folder, forks] = [join(root, "claim/day 1"), join(root, "__MACOSX/claim/day 1")];
  for (const path of [folder, forks]) mkdirSync(path, { recursive: true });
  onDisk(captures, folder);
  scratchFile(".DS_Store", "\0\0\0\x01Bud1", folder);
  for (const { name } of captures)
    for (const place of [folder, forks]) scratchFile(`._${name}`, "\0\x05\x16\x07", place);
  const path = join(scratchFolder(), "repacked.zip");
  execFileSync("zip", ["-qr9", path, "."], { cwd: root });
  return path;
};
