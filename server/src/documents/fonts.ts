import {createRequire} from 'node:module';

const {resolve} = createRequire(import.meta.url);

/** The standard PDF fonts lack ă, ș and ț. */
export const FONT_PATHS = {
  regular: resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};
