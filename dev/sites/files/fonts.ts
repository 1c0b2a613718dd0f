import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as createFont, type Font } from 'fontkit';

const FONT_MODULES = {
  regular: '@expo-google-fonts/archivo/400Regular/Archivo_400Regular.ttf',
  bold: '@expo-google-fonts/archivo/700Bold/Archivo_700Bold.ttf',
};
type FontWeight = keyof typeof FONT_MODULES;

const fontCache: Partial<Record<FontWeight, Font>> = {};

function loadFont(weight: FontWeight): Font {
  const font = createFont(readFileSync(createRequire(import.meta.url).resolve(FONT_MODULES[weight])));
  if (!('layout' in font)) throw new TypeError(`${FONT_MODULES[weight]} is a font collection`);
  // A glyph keeps the code points of its first lookup. Without this loop, a "G" that is first used as a
  // component of "Ğ" has none, and is missing from the text layer of every later PDF.
  for (const codePoint of font.characterSet) font.glyphForCodePoint(codePoint);
  return font;
}

/** Given a path, pdfkit parses the font again for each document, which doubles the generation time. */
export function getFont(weight: FontWeight): Font {
  return (fontCache[weight] ??= loadFont(weight));
}
