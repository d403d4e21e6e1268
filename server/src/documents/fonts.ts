import {createRequire} from 'node:module';

const {resolve} = createRequire(import.meta.url);

/** The standard PDF fonts lack ă, ș and ț. */
export const FONT_PATHS = {
  regular: resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};

/**
 * Roboto's digits have one width by default. Inter's need a font feature, with
 * which PDFKit bypasses its layout cache and shapes each table cell three times.
 */
export const TABLE_FONT_PATH = resolve(
  '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf',
);
