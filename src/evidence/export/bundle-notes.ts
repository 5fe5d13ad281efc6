export const SUMS_NAME = "SHA256SUMS";
export const NOTE_NAME = "HOW-TO-CHECK.txt";
export const PAGE_NAME = "VERIFY.html";

export type NoteFacts = {
  /** The name of one of the captures. */
  example: string;
  hasPage: boolean;
  hostedPage?: string;
};

const firstStep = ({ hasPage, hostedPage }: NoteFacts): string => {
  if (hasPage)
    return `Open ${PAGE_NAME} in a browser and give it this ZIP.
The page is in this ZIP. It needs no network and uploads nothing.${
      hostedPage ? `\nThe same page is at ${hostedPage}` : ""
    }`;
  return hostedPage
    ? `Open ${hostedPage} in a browser and give it this ZIP.
The check runs in your browser, and the page uploads nothing.`
    : `Ask the sender for the verifier page, ${PAGE_NAME}, open it in a browser and
give it this ZIP. The page was left out because some mail filters hold back web
pages. The app puts it in a ZIP when "Verifier page in ZIPs" is on in Settings.`;
};

export const checkingNote = (facts: NoteFacts): string =>
  `${firstStep(facts)}

WHAT A MATCH PROVES

The page shows the key that signed each capture. "Match" proves that the picture,
its EXIF and every fact in the manifest are as that key signed them. Read each
caution: a capture that is not signed only agrees with its manifest.
These stay unproven:

- A key is not a person. Anyone can make a new key and a wholly new set.
- A clock set back only as far as the app's last use, or before a new series,
  shows only where GPS time contradicts it.
- Captures after the last one shown may exist.
- A browser cannot tell a simulated camera or position from a real one.

A receipt or a key's fingerprint that you received earlier is what ties a set to
a day and a device.

CHECKING WITHOUT THE PAGE

Each photo or video has a manifest beside it, ending in .manifest.json. Its
"hash" is the SHA-256 of the file as it was saved. ${SUMS_NAME} lists the same
hashes. Extract this ZIP, open a terminal in the folder, and run:

Windows (PowerShell), for every file, as one line:
    Get-Content ${SUMS_NAME} | ForEach-Object { $hash, $name = $_ -split '  '; if ((Get-FileHash -LiteralPath $name -Algorithm SHA256).Hash -eq $hash) { $name + ': OK' } else { $name + ': FAILED' } }

Windows (Command Prompt), for one file:
    certutil -hashfile ${facts.example} SHA256
  Compare the result with "hash" in that file's manifest.

macOS, for every file:
    shasum -a 256 -c ${SUMS_NAME}

Linux, for every file:
    sha256sum -c ${SUMS_NAME}

Equal hashes prove only that the bytes are the ones listed. These commands do
not check the signatures, the time and place written in the manifests, or
whether captures are missing from a series. The page does.

Messaging and photo apps re-encode pictures, which changes their hashes.
Pass on this ZIP, or the files in it, as they are.
`.replace(/\n/g, "\r\n");
