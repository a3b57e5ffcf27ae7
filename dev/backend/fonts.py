"""The fonts for exported videos, which `npm ci` installs."""

from pathlib import Path

FONT_DIRECTORY = Path(__file__).parents[2] / "node_modules" / "@expo-google-fonts"
