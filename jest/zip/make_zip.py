"""Writes the ZIP that standard input describes: a JSON list of [name, base64, method]."""
import base64
import json
import sys
import zipfile

METHODS = {"stored": zipfile.ZIP_STORED, "deflated": zipfile.ZIP_DEFLATED}

with zipfile.ZipFile(sys.argv[1], "w") as archive:
    for name, content, method in json.load(sys.stdin):
        archive.writestr(zipfile.ZipInfo(name), base64.b64decode(content), METHODS[method])
