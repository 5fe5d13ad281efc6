import type { Facts } from "../../validation";
import type { Bytes, Folder, ReadableFile } from "../ports";
import type { PickedFile } from "../verify/archive";
import type { CheckRow } from "../verify/set-rows";
import type { CaptureDeps } from "./capture-deps";
import { openExisting } from "./folder-io";
import { wasFinished } from "./inspect";
import { isCaptureName, kindOf, namesOf, partialName } from "./names";
import { removeListed } from "./removal";
import { ensureThumbnail } from "./status";
import { readStoredEntry } from "./stored-entry";

export type AddOutcome = "added" | "present" | "refused";

/** A capture that gave Match. */
export type CheckedCapture<File> = {
  facts: Facts;
  hash: string;
  file: PickedFile<File>;
  manifest: Bytes;
};

export const checkedCaptures = <File>(rows: CheckRow<File>[]): CheckedCapture<File>[] =>
  rows.flatMap((row) => {
    if (!("finding" in row) || row.finding.verdict !== "match") return [];
    const { facts, hash } = row.finding;
    const [file, manifest] = [row.file, row.manifest?.bytes];
    return facts && file && manifest ? { facts, hash, file, manifest } : [];
  });

/** The media file gets its name last. Until then, recovery discards everything that is there. */
const copyIn = async <File extends ReadableFile>(
  folder: Folder<File>,
  { facts: { fileName }, hash, file, manifest }: CheckedCapture<File>,
): Promise<void> => {
  const names = namesOf(fileName);
  const copies = [
    folder.write(names.added, []),
    folder.write(names.manifest, [manifest]),
    file.open().then((source) => folder.copyIn(source, partialName(fileName))),
  ];
  await Promise.allSettled(copies);
  await Promise.all(copies);
  if ((await (await openExisting(folder, partialName(fileName))).sha256()) !== hash)
    throw new Error("The file has changed since it was checked");
  await folder.rename(partialName(fileName), fileName);
};

/** Copies a checked capture and its manifest into the folder, byte for byte. It is never signed. */
export const addCapture = async <File extends ReadableFile>(
  deps: CaptureDeps & { folder: Folder<File> },
  capture: CheckedCapture<File>,
): Promise<AddOutcome> => {
  const { folder, index } = deps;
  const { fileName, kind } = capture.facts;
  // The name comes from a stranger's file, so it is used only if it is one that the app would give.
  if (!isCaptureName(fileName) || kindOf(fileName) !== kind) return "refused";
  const names = namesOf(fileName);

  const add = async (): Promise<AddOutcome> => {
    const existing = await folder.open(fileName);
    if (existing) {
      const stored = await readStoredEntry(folder, fileName);
      if ((stored?.sha256 ?? (await existing.sha256())) !== capture.hash) return "refused";
      if (stored) return "present";
      // The same file is here and has lost its manifest.
      await folder.write(names.manifest, [capture.manifest]);
    } else if (index.get(fileName) && !wasFinished(index.get(fileName))) return "refused";
    else {
      await copyIn(folder, capture).catch(async (error: unknown) => {
        await removeListed(deps, [fileName, [partialName(fileName), names.manifest, names.added]]);
        throw error;
      });
    }
    const entry = await readStoredEntry(folder, fileName);
    if (!entry) throw new Error("The manifest was not stored whole");
    await ensureThumbnail(deps, entry);
    index.put(entry);
    return "added";
  };

  let outcome: AddOutcome = "refused";
  await deps.withLock(fileName, async () => void (outcome = await add()));
  return outcome;
};
