#!/usr/bin/env bash
# Installs the packed tarball outside the checkout, and answers a questionnaire on it in a browser.
set -euo pipefail
cd "$(dirname "$0")/.."
folder=$(mktemp -d)
trap 'rm -rf "$folder"' EXIT

npm pack --silent --pack-destination "$folder"
npm install --prefix "$folder" --no-audit --no-fund "$folder"/*.tgz
CHROMIUM_PATH=${CHROMIUM_PATH:-$(command -v chromium)} \
  INSTALLED_COMMAND="$folder/node_modules/.bin/adhd-focus-tracking" npx playwright test restart
