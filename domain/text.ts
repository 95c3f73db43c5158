const LETTERS_WITHOUT_MARKS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Text as it is stored: composed, on one line, without stray spaces or control characters. */
export const tidyText = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[\u200B\u00AD\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Text as it is searched and matched: without case, accents or typographic quotes and dashes. */
export const foldText = (text: string) =>
  tidyText(
    text
      .replace(/[‘’‛ʼ`´′]/g, "'")
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036F]/g, '')
      .replace(/[ßæœøłđıς]/g, (letter) => LETTERS_WITHOUT_MARKS[letter] ?? letter)
      .replace(/[“”„]/g, '"')
      .replace(/[‐-―]/g, '-'),
  );

/** Counts characters as people do, so that an emoji is one. */
export const characterCount = (text: string) => [...text].length;

export const compareNames = new Intl.Collator('en', { numeric: true }).compare;
