#!/bin/sh
# Xcode build phase: validates the settings in .env and applies them to the built Info.plist.
set -eu

env_file="$SRCROOT/../.env"
info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

# An environment variable overrides .env, as it does for the JavaScript bundle.
get_build_setting() {
  value=$(printenv "$1" || true)
  if [ -z "$value" ] && [ -f "$env_file" ]; then
    value=$(sed -n "s/^$1=//p" "$env_file" | tail -n 1 | tr -d '\r')
  fi
  printf '%s' "$value"
}

if [ "$CONFIGURATION" = Release ]; then
  api_url=$(get_build_setting API_URL)
  case "$api_url" in
    https://*) ;;
    *)
      echo "error: API_URL in .env must use HTTPS in a release build; received '$api_url'" >&2
      exit 1
      ;;
  esac
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$info_plist"
fi

plutil -replace GoogleMapsApiKey -string "$(get_build_setting GOOGLE_MAPS_IOS_API_KEY)" "$info_plist"
