export const SUMS_NAME = "SHA256SUMS";
export const NOTE_NAME = "HOW-TO-CHECK.txt";
export const PAGE_NAME = "VERIFY.html";

export const checkingNote = (example: string): string =>
  `HOW TO CHECK THESE FILES

Each photo or video has a manifest beside it, ending in .manifest.json. Its
"hash" is the SHA-256 of the file as it was saved. ${SUMS_NAME} lists the same
hashes. Extract this archive, open a terminal in the folder, and run:

Windows (PowerShell or Command Prompt), for one file:
    certutil -hashfile ${example} SHA256
  Compare the result with "hash" in that file's manifest.

macOS, for every file:
    shasum -a 256 -c ${SUMS_NAME}

Linux, for every file:
    sha256sum -c ${SUMS_NAME}

Equal hashes prove that the bytes are the ones that the manifest describes.
These commands do not check the time and place written in the manifest: rely on
those stamped on the picture, or use the verifier page, which compares them.
A match does not prove who took the picture, or that the device's clock and GPS
were right. Someone who remakes both files can make them agree.

Messaging and photo apps re-encode pictures, which changes their hashes.
Pass on this archive, or the files in it, as they are.
`.replace(/\n/g, "\r\n");
