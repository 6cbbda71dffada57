#!/bin/sh
# An Xcode build phase. Sign-in tokens go to BELLHOUR_SERVER_URL, so only Debug may use plain HTTP.

if [ "$CONFIGURATION" = Debug ]; then
  schemes='https?'
  expected='an HTTP or HTTPS URL'
else
  schemes='https'
  expected='an HTTPS URL'
fi

if ! printf '%s\n' "$BELLHOUR_SERVER_URL" | grep -Eq "^$schemes://[^/[:space:]][^[:space:]]*\$"; then
  echo "error: BELLHOUR_SERVER_URL is \"$BELLHOUR_SERVER_URL\"; a $CONFIGURATION build needs $expected." \
    "In ios/Config/Local.xcconfig, write it as https:/\$()/example.com" >&2
  exit 1
fi
