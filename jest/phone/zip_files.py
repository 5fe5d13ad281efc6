"""Zips files in the shape that react-native-zip-archive gives: PLATFORM LEVEL TARGET FILE..."""
import os
import shutil
import sys
import zipfile

platform, level, target, *paths = sys.argv[1:]
level = int(level)

if platform == "android":
    # zip4j deflates at every level, stores only empty files, and adds to a ZIP that exists.
    with zipfile.ZipFile(target, "a", zipfile.ZIP_DEFLATED, compresslevel=level) as archive:
        for path in paths:
            method = None if os.path.getsize(path) else zipfile.ZIP_STORED
            archive.write(path, os.path.basename(path), method)
else:
    # SSZipArchive stores at level 0, and ends every entry with a ZIP64 data descriptor.
    # zipfile does that too when it cannot seek.
    class Pipe:
        def __init__(self, file):
            self.write, self.flush = file.write, file.flush

    method = zipfile.ZIP_DEFLATED if level else zipfile.ZIP_STORED
    with open(target, "wb") as file, zipfile.ZipFile(Pipe(file), "w", method, compresslevel=level) as archive:
        for path in paths:
            with open(path, "rb") as source, archive.open(os.path.basename(path), "w", force_zip64=True) as entry:
                shutil.copyfileobj(source, entry)
