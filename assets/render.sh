#!/bin/sh
# Renders every PNG in this directory from its SVG. Requires rsvg-convert (librsvg).
set -eu
cd "$(dirname "$0")"

for source in trades/*.svg; do
  rsvg-convert -w 168 "$source" -o "${source%.svg}.png"
done
rsvg-convert -w 192 logo.svg -o logo.png
rsvg-convert -w 512 logo.svg -o splash.png

# The stores round the icon's corners and reject transparency.
rsvg-convert -w 1024 -b '#0D1B3D' logo.svg -o icon.png

# Android masks an adaptive icon to the central 66 of 108 units.
sed -e 's/<rect width="64"[^>]*>//' -e 's/viewBox="0 0 64 64"/viewBox="-18 -18 100 100"/' logo.svg |
  rsvg-convert -w 1024 -o adaptive-icon.png

# Android draws only the alpha channel of a notification icon.
sed -e 's/<rect width="64"[^>]*>//' -e 's/#FBB117/#fff/g' -e 's/viewBox="0 0 64 64"/viewBox="6 5 52 52"/' logo.svg |
  rsvg-convert -w 96 -o notification-icon.png
