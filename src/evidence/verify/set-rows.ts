import type { ArchiveRefusal, PickedFile } from "./archive";
import type { Pairing, SetFile, SetManifest } from "./pair-files";
import { type ExaminedFile, type Finding, unreadable } from "./verdict";

export type Problem =
  | "needsManifest"
  | "needsFile"
  | "notCapture"
  | "otherFile"
  | "emptyFile"
  | "cannotRead"
  | ArchiveRefusal
  | "zipEmpty"
  | "zipNested"
  | "notList";

export type ProblemRow = { name: string; problem: Problem };

export type VerdictRow<File> = {
  name: string;
  finding: Finding;
  /** Absent for an unreadable manifest that belongs to no file. */
  file?: PickedFile<File>;
  examined?: ExaminedFile;
  manifest?: SetManifest<File>;
};

export type CheckRow<File> = VerdictRow<File> | ProblemRow;

/** The rows of the files and manifests that found no partner. */
export const loneRows = <File>({
  pairs,
  loneFiles,
  loneManifests,
}: Pairing<File>): CheckRow<File>[] => {
  // A messenger renames a photo and removes its facts, so nothing ties it to its manifest.
  const isStripped = ({ examined }: SetFile<File>): boolean => examined.stripped && !examined.facts;
  const readable = loneManifests.filter(({ reading }) => "claims" in reading);
  const explained = loneFiles.filter(isStripped).length >= readable.length;

  const fileRows = loneFiles.map((file): CheckRow<File> => {
    const { picked, examined } = file;
    const { name } = picked;
    if (picked.size === 0) return { name, problem: "emptyFile" };
    if (!file.isMedia) return { name, problem: "otherFile" };
    if (isStripped(file) && readable.length > 0)
      return { name, finding: { verdict: "mismatch", reason: "stripped" }, file: picked, examined };
    return { name, problem: examined.facts || examined.damaged ? "needsManifest" : "notCapture" };
  });
  const manifestRows = loneManifests.flatMap((manifest): CheckRow<File>[] => {
    const { picked, reading } = manifest;
    const { name } = picked;
    if ("claims" in reading) return explained ? [] : [{ name, problem: "needsFile" }];
    if (picked.size === 0 && pairs.length + loneFiles.length === 0)
      return [{ name, problem: "emptyFile" }];
    return [{ name, finding: unreadable(reading), manifest }];
  });
  return [...fileRows, ...manifestRows];
};
