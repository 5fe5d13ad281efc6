/** The English of every verdict. The app's other languages translate it; the verifier shows it. */
export const verdictWording = {
  match: "Match",
  matchWithCautions: "Match, with cautions",
  mismatch: "Mismatch",
  unreadable: "Manifest unreadable",

  intact: "The file is unchanged, and its manifest says what the file says.",
  sameHash: "The file is the one that this manifest describes.",
  signed: "Signed as number {{number}} by the key {{key}}.",
  renamed: "The file was renamed. Its original name is {{name}}.",
  time: "Time in the file: {{time}}.",
  place: "Place in the file: {{place}}.",
  fresh: "The GPS fix was fresh.",
  clockConfirmed: "Satellite time confirmed the device's clock.",
  wholeClip: "The time and place are those of the video's start. Its cautions cover all of it.",
  cutShort: "The recording was interrupted and cut short. This is the part that could be kept.",
  inBrowser:
    "It was taken in a web browser, which cannot tell a simulated camera or position from a real one.",
  proves:
    "A match shows that a file has not changed since its key signed it. It does not prove who took the picture: a key is not a person, and anyone can make a new key and a wholly new set. A clock set back only as far as the app's last use, or before a new series, shows only where GPS time contradicts it. Captures after the last one shown may exist. A receipt or a key's fingerprint that you received earlier is what ties a set to a day and a device.",

  unsigned:
    "It is not signed, so someone could have changed the file and its manifest together. Compare its SHA-256 with one that you received earlier.",
  noFacts:
    "This is not a file as the app saved it, so nothing supports the time and place in the manifest. Ask for the original file.",
  simulated: "This capture is simulated: its position is not a real one. Do not rely on the place.",
  stale: "The GPS fix was stale: {{age}} old. The device may have moved since.",
  clockDiffers: "The GPS fix was stale: its time and the device's clock differ.",
  coarse: "The position is coarse: good only to {{accuracy}}. It shows the area, not the spot.",
  none: "No GPS fix: the place is not shown. Look for it in the picture itself.",
  off: "Location off: the place is not shown. Look for it in the picture itself.",
  clockAhead:
    "The device's clock was {{amount}} ahead of GPS time, so the time shown is probably wrong.",
  clockBehind:
    "The device's clock was {{amount}} behind GPS time, so the time shown is probably wrong.",
  clockSetBack:
    "The device's clock was {{amount}} earlier than a time that the app had already seen, so the picture may be newer than it says.",

  linesDiffer:
    "The manifest was edited, and no longer says what the file says. Rely on the file, and ask for the original manifest.",
  lineChanged: "{{line}}: the manifest says {{claimed}}, but it should say {{actual}}.",
  lineAdded: "{{line}}: added to the manifest, saying {{claimed}}.",
  lineRemoved: "{{line}}: removed from the manifest. It should say {{actual}}.",
  moreLines: "Other lines that differ: {{number}}.",
  signatureWrong:
    "The signature does not fit this file: it was changed after it was signed, and its manifest was made to agree. Do not rely on it. Ask for the original.",
  signatureMissing:
    "The file says that it was signed, but the manifest has no signature. Do not rely on it. Ask for the original file and manifest.",
  factsUnusable:
    "The time and place stored inside this file are damaged or were tampered with. Do not rely on it. Ask for the original.",
  otherCapture:
    "The manifest belongs to another capture, {{name}}. Ask for this file's own manifest.",
  stripped:
    "The time and place inside this file were removed. Messaging and photo apps do this. Ask for the original, sent as a document or an email attachment.",
  fileChanged:
    "The file was changed or damaged after it was saved. Ask for the original, sent as a document or an email attachment.",
  fileEmpty: "The file is empty (0 bytes). Ask for it again.",
  expected: "SHA-256 in the manifest:",
  actual: "SHA-256 of the file:",

  manifestEmpty: "The manifest is empty (0 bytes). Ask for it again.",
  manifestTooLarge: "The manifest is over 1 MB, far more than a real one. Ask for it again.",
  notManifest: "This is not a manifest. Pick the file whose name ends in .manifest.json.",
  manifestDamaged:
    "The manifest's text is broken at line {{number}}: it was edited or cut short. Ask for it again.",
  badEncoding:
    "The manifest's text is not valid {{encoding}}. It was probably saved again in another encoding, such as Windows-1252. Ask for it again.",
  lineRepeated:
    "The manifest has this line twice, so it can be read in two ways: {{lines}}. Ask for the original manifest.",
  unknownVersion: "The manifest has an unknown version: {{found}}. Check it with a newer verifier.",
  unknownAlgorithm:
    "The manifest names an unknown algorithm: {{found}}. Ask for the original manifest.",
  linesMissing: "The manifest lacks what a check needs: {{lines}}. Ask for it again.",
  linesInvalid: "The manifest has an unusable value for: {{lines}}. Ask for it again.",

  needsManifest: "No manifest was picked for this file. Add the one that ends in .manifest.json.",
  needsFile: "This is a manifest. Add the photo or video that it describes.",
  emptyFile: "This file is empty (0 bytes). Ask for it again.",
  otherFile: "This is not a photo, video, manifest or receipt, so it was not checked.",
  notCapture:
    "This is not a file as the app saved it: it holds no time or place. Messaging and photo apps remove them. Ask for the original, sent as a document or an email attachment.",
  cannotRead: "This could not be read. If it is a folder, pick the files inside it.",
  zipDamaged: "This ZIP is damaged or was cut short. Ask for it again.",
  zipEncrypted: "This ZIP has a password. Extract it, then pick the files inside.",
  zipTooLarge:
    "This ZIP holds over 100,000 files, or would expand to over 100 times its size. No real set does, so it was not opened.",
  zipNoSpace: "There is not enough free space to open this ZIP.",
  zipEmpty: "This ZIP holds no captures or manifests.",
  zipNested: "This ZIP is inside another one. Extract it, then pick it.",
  notList: "The pasted text holds no SHA-256 hashes. Paste the whole receipt.",
  summary: "Match: {{match}}. Mismatch: {{mismatch}}. Not checked: {{other}}.",
  summaryCautions: "Matches with cautions: {{number}}.",

  seriesRange: "Key {{key}}: numbers {{first}} to {{last}}.",
  seriesGaps: "Numbers not present under the key {{key}}: {{numbers}}.",
  gapsNote: "A gap may be another job or a deleted shot. You can ask the sender about it.",
  severalKeys:
    "These captures were signed by {{number}} different keys, so by several devices or series. Ask the sender why.",
  outOfOrder:
    "Number {{number}} under the key {{key}} has an earlier time than number {{previous}}. The device's clock was changed between them.",
  numberRepeated:
    "Two different captures have the number {{number}} under the key {{key}}. The app never does that.",
  sums: "SHA256SUMS",
  receipt: "Receipt",
  listAgrees: "{{list}}: it lists the same files as this set.",
  listLacking: "{{list}}: listed, but not in this set: {{names}}.",
  listExtra: "{{list}}: in this set, but not listed: {{names}}.",
  andMore: "and {{number}} more",

  yes: "yes",
  no: "no",
  "line-captureId": "Capture's identifier",
  "line-fileName": "File name",
  "line-hash": "SHA-256",
  "line-sizeBytes": "File size in bytes",
  "line-version": "Manifest version",
  "line-algorithm": "Kind of hash",
  "line-kind": "Photo or video",
  "line-createdAt": "Time",
  "line-tzOffsetMin": "Time zone, in minutes from UTC",
  "line-location": "Position",
  "line-locationStatus": "State of the GPS fix",
  "line-fixAgeMs": "Age of the GPS fix, in milliseconds",
  "line-worstAccuracyM": "Worst accuracy, in metres",
  "line-mocked": "Simulated position",
  "line-altitudeDatum": "What the altitude is measured from",
  "line-speedMps": "Speed, in metres a second",
  "line-address": "Address",
  "line-addressCached": "Address from an earlier lookup",
  "line-clockStatus": "State of the clock",
  "line-clockOffsetMs": "Error of the clock, in milliseconds",
  "line-lens": "Lens",
  "line-zoom": "Zoom",
  "line-orientation": "How the device was held",
  "line-widthPx": "Width in pixels",
  "line-heightPx": "Height in pixels",
  "line-durationSec": "Length in seconds",
  "line-stampLines": "Text stamped on the picture",
  "line-cutShort": "Recording cut short",
  "line-texts": "The user's own texts",
  "line-device": "Device",
  "line-platform": "Kind of device",
  "line-appVersion": "App version",
  "line-sequence": "Number in the series",
  "line-publicKey": "Signing key",
  "line-signature": "Signature",
  "line-notice": "Notice about photo apps",
};
