#!/bin/sh
# Makes sure that the named programs exist. Each argument is program:debian-package.
# After --optional, programs that cannot be installed are named, and that is no failure.
set -eu
optional=false
if [ "${1:-}" = --optional ]; then
  optional=true
  shift
fi
missing=""
for tool in "$@"; do
  command -v "${tool%%:*}" >/dev/null 2>&1 || missing="$missing ${tool#*:}"
done
[ -n "$missing" ] || exit 0

if command -v apt-get >/dev/null 2>&1 && [ "$(id -u)" -eq 0 ]; then
  echo "Installing the missing system tools:$missing"
  apt-get update -qq &&
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends $missing &&
    exit 0
fi
if $optional; then
  echo "Going on without these optional Debian packages:$missing"
  exit 0
fi
echo "Some system tools are missing. Install them, then run this again:" >&2
echo "  Debian:  sudo apt-get update && sudo apt-get install -y$missing" >&2
echo "  macOS:   brew install exiftool tesseract ffmpeg imagemagick coreutils poppler python openjdk" >&2
echo "Where Chromium is not on PATH as 'chromium', set CHROMIUM to the path of Chromium or Chrome." >&2
exit 1
