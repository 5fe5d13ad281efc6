"""Prints each entry of a ZIP as sha256sum would. zipfile checks every CRC on the way."""
import hashlib
import sys
import zipfile

with zipfile.ZipFile(sys.argv[1]) as archive:
    for info in archive.infolist():
        digest = hashlib.sha256()
        with archive.open(info) as entry:
            for chunk in iter(lambda: entry.read(1 << 20), b""):
                digest.update(chunk)
        print(f"{digest.hexdigest()}  {info.filename}")
