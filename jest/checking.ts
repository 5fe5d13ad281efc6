import { blobFile } from "../src/browser/blob-file";
import { openZip } from "../src/browser/open-zip";
import { verifyWithWebCrypto } from "../src/browser/web-ecdsa";
import { asPicked, createCheckSet, examineFile, judge, openManifest } from "../src/evidence";
import { yieldIfBusy } from "../src/utils";

export const aCheckSet = (tools = {}) =>
  createCheckSet({ verify: verifyWithWebCrypto, openArchive: openZip, yieldIfBusy, ...tools });

export const pickOf = (name, content) => asPicked(blobFile(new File([content], name)));

export const picksOf = ({ name, bytes, manifestText }) => [
  pickOf(name, bytes),
  pickOf(`${name}.manifest.json`, manifestText),
];

/** The verdict on one file and one manifest. */
export const findingOf = async (file, manifest) =>
  judge(await examineFile(file, file.name, {}), await openManifest(manifest), verifyWithWebCrypto);
