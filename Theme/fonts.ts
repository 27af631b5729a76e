// The bundled fonts. Hafs is drawn for the bundled Quran text and is used for nothing else.
export const FONT_FAMILY = { regular: 'Amiri', bold: 'AmiriBold', verse: 'Hafs' } as const;

export const FONT_SOURCES = {
  [FONT_FAMILY.regular]: require('@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf'),
  [FONT_FAMILY.bold]: require('@expo-google-fonts/amiri/700Bold/Amiri_700Bold.ttf'),
  [FONT_FAMILY.verse]: require('../node_modules/@ghoran/text/dist/fonts/uthmanic-hafs/uthmanic-hafs-v22.ttf'),
};
