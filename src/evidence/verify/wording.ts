/** The English of every verdict. The app's other languages translate it; the verifier shows it. */
export const verdictWording = {
  match: "Match",
  mismatch: "Mismatch",
  unreadable: "Manifest unreadable",

  intact: "The hash, the size and the facts inside the file agree with the manifest.",
  noFacts:
    "The hash and size agree. The file holds no facts of its own, so the time and place could not be checked.",
  renamed: "The file was renamed. Its original name is {{name}}.",
  time: "Time in the file: {{time}}.",
  place: "Place in the file: {{place}}.",
  fresh: "The GPS fix was fresh.",
  stale: "The GPS fix was stale: {{age}} old.",
  clockDiffers: "The GPS fix was stale: its time and the device's clock differ.",
  clockAhead:
    "The device's clock was {{amount}} ahead of GPS time, so the time shown is probably wrong.",
  clockBehind:
    "The device's clock was {{amount}} behind GPS time, so the time shown is probably wrong.",
  clockSetBack:
    "The device's clock was {{amount}} earlier than a time that the app had already seen, so the picture may be newer than it says.",
  clockConfirmed: "Satellite time confirmed the device's clock.",
  none: "No GPS fix: the file states no place.",
  off: "Location off: the file states no place.",
  simulated: "This capture is simulated: its position is not a real one.",
  proves:
    "A match proves that these bytes are the ones that this manifest describes. It does not prove who took the picture, or that the device's clock and GPS were right, and someone who remakes both files can make them agree. Sending the hash to the other party early guards against that.",

  fieldsDiffer: "The file is intact, but these fields of the manifest differ from it: {{fields}}.",
  otherCapture: "The manifest belongs to another capture, {{name}}.",
  stripped:
    "The file's metadata is gone or its GPS was blanked. Messaging and photo apps do this. Ask for the original file.",
  bytesDiffer: "The file's bytes differ from those that the manifest describes.",
  fileEmpty: "The file is empty (0 bytes). Ask for it again.",
  expected: "SHA-256 in the manifest:",
  actual: "SHA-256 of the file:",

  manifestEmpty: "The manifest is empty (0 bytes), so it is not JSON.",
  manifestTooLarge: "The manifest is over 1 MB, far more than a real one.",
  notJson: "The manifest is not JSON.",
  unknownVersion: "The manifest has an unknown version: {{found}}.",
  unknownAlgorithm: "The manifest names an unknown algorithm: {{found}}.",
  fieldsMissing: "A required field is missing from the manifest: {{fields}}.",
  fieldsInvalid: "A required field of the manifest has an unusable value: {{fields}}.",

  needsManifest: "No manifest was picked for this file. Add the one that ends in .manifest.json.",
  needsFile: "This is a manifest. Add the photo or video that it describes.",
  emptyFile: "This file is empty (0 bytes). Ask for it again.",
  archive: "This is a ZIP archive. Extract it, then pick the files inside.",
  cannotRead: "This could not be read. If it is a folder, pick the files inside it.",
  summary: "Match: {{match}}. Mismatch: {{mismatch}}. Not checked: {{other}}.",
};
