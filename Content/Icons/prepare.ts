// Subsets the 1.3 MB icon font and its glyph map to the icons that the app uses.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import fullGlyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import subsetFont from 'subset-font';
import { ICON_NAMES } from './iconNames';

const FULL_FONT_PATH =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
const OUTPUT_DIRECTORY = 'Content/Icons/generated';

async function writeIconFont(): Promise<void> {
  const glyphMap = Object.fromEntries(ICON_NAMES.map((name) => [name, fullGlyphMap[name]]));
  const font = await subsetFont(readFileSync(FULL_FONT_PATH), String.fromCodePoint(...Object.values(glyphMap)));
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(`${OUTPUT_DIRECTORY}/glyphMap.json`, JSON.stringify(glyphMap));
  writeFileSync(`${OUTPUT_DIRECTORY}/icons.ttf`, font);
}

void writeIconFont();
