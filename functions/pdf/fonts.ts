import { readFileSync } from 'node:fs';
import { memoize } from 'es-toolkit';
import { create, type Font } from 'fontkit';

const PACKAGES = {
  Inter: 'inter',
  NotoSansSC: 'noto-sans-sc',
  NotoSansJP: 'noto-sans-jp',
  NotoSansKR: 'noto-sans-kr',
};

type Family = keyof typeof PACKAGES;

export type Weight = '400Regular' | '600SemiBold';

/** A stretch of text that one font prints. */
export interface Run {
  /** Its file. Null for a character that is spelled out. */
  font: string | null;
  text: string;
}

const openFont = memoize((file: string) => create(readFileSync(require.resolve(file))) as Font);

const fileOf = (family: Family, weight: Weight) =>
  `@expo-google-fonts/${PACKAGES[family]}/${weight}/${family}_${weight}.ttf`;

/** Code points are set in a standard font, as shaping a name of 200 of them in Inter is slow. */
export const inFontOf = (pdf: PDFKit.PDFDocument, { font }: Run, size: number) =>
  font ? pdf.font(openFont(font), size) : pdf.font('Helvetica', size);

/** The three languages draw the Han characters that they share differently, so the text's own goes first. */
function familiesFor(text: string): Family[] {
  if (/[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text))
    return ['Inter', 'NotoSansJP', 'NotoSansSC', 'NotoSansKR'];
  if (/\p{sc=Hangul}/u.test(text)) return ['Inter', 'NotoSansKR', 'NotoSansSC', 'NotoSansJP'];
  return ['Inter', 'NotoSansSC', 'NotoSansJP', 'NotoSansKR'];
}

/** Nothing for a character that is invisible anyway, such as a joiner. */
const spellOut = (character: string, codePoint: number) =>
  /\p{Default_Ignorable_Code_Point}/u.test(character)
    ? ''
    : `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;

/** One run for each character, in the first font that has it. One that no font has becomes its code point. */
export function chooseFonts(text: string, weight: Weight): Run[] {
  const files = familiesFor(text).map((family) => fileOf(family, weight));
  return [...text].map((character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    const font = files.find((file) => openFont(file).hasGlyphForCodePoint(codePoint)) ?? null;
    return { font, text: font ? character : spellOut(character, codePoint) };
  });
}

/** Joins neighbours of one font, so that they are kerned together. */
export function joinRuns(runs: readonly Run[]): Run[] {
  const joined: Run[] = [];
  for (const { font, text } of runs) {
    const last = joined.at(-1);
    if (last?.font === font) last.text += text;
    else joined.push({ font, text });
  }
  return joined;
}
