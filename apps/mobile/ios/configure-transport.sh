#!/usr/bin/env bash
# An Xcode build phase. A debug build may use HTTP locally; a release build needs an HTTPS server.
set -euo pipefail

https_url_pattern='^https://[^ ]*[^ /]$'

if [[ $CONFIGURATION == Debug ]]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif [[ ! ${QUOTEPIN_SERVER_URL:-} =~ $https_url_pattern ]]; then
  echo "error: QUOTEPIN_SERVER_URL must be an https:// URL with no trailing slash, got '${QUOTEPIN_SERVER_URL:-}'" >&2
  exit 1
fi
