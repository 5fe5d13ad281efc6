#!/bin/sh
# Runs Expo's CLI without its network checks and telemetry.
set -eu
cd "$(dirname "$0")/.."
sh scripts/install.sh
EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 exec npx expo "$@"
