#!/bin/sh
# Writes the browser app to the folder given, or to dist/web.
set -eu
cd "$(dirname "$0")/.."
out="${1:-dist/web}"
sh scripts/expo.sh export --platform web --output-dir "$out"
# Only CanvasKit's full build can encode JPEG.
cp node_modules/canvaskit-wasm/bin/full/canvaskit.wasm "$out/"
