import { dropRightWhile, memoize, sumBy } from 'es-toolkit';
import { chooseFonts, inFontOf, joinRuns, type Run } from './fonts';
import type { TypeStyle } from './styles';

// PDFKit wraps and aligns text of one font only, so lines that mix fonts are broken here.

const BREAKS_AFTER = /^[ \-/–—、。，\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]$/u;

const featuresOf = ({ isFigure }: TypeStyle): PDFKit.Mixins.TextOptions =>
  isFigure ? { features: ['tnum'] } : {};

/** Shaping is slow, so lines are broken by the widths of single letters, each shaped once. */
type Letter = Run & { width: number };

/** At a size of one point, for all documents. */
const letterWidthsIn = memoize((_font: Run['font']) => new Map<string, number>());

const widthOf = (letters: Letter[]) => sumBy(letters, ({ width }) => width);

const withoutEndSpace = (letters: Letter[]) => dropRightWhile(letters, ({ text }) => text === ' ');

function intoWords(letters: Letter[]): Letter[][] {
  const words: Letter[][] = [[]];
  for (const letter of letters) {
    words.at(-1)?.push(letter);
    if (BREAKS_AFTER.test(letter.text)) words.push([]);
  }
  return words.filter((word) => word.length > 0);
}

function breakParagraph(letters: Letter[], width: number): Letter[][] {
  if (widthOf(letters) <= width) return [letters];
  const pieces = intoWords(letters).flatMap((word) =>
    widthOf(withoutEndSpace(word)) > width ? word.map((letter) => [letter]) : [word],
  );
  let line: Letter[] = [];
  let used = 0;
  const lines = [line];
  for (const piece of pieces) {
    if (used > 0 && used + widthOf(withoutEndSpace(piece)) > width) {
      lines.push((line = []));
      used = 0;
    }
    used += widthOf(piece);
    line.push(...piece);
  }
  return lines.map(withoutEndSpace);
}

export function createTypesetter(pdf: PDFKit.PDFDocument) {
  const printedWidth = (run: Run, style: TypeStyle) =>
    inFontOf(pdf, run, style.size).widthOfString(run.text, featuresOf(style));

  function toLetters(text: string, style: TypeStyle): Letter[] {
    return chooseFonts(text, style.weight).map((run) => {
      const widths = letterWidthsIn(run.font);
      const key = `${style.isFigure} ${run.text}`;
      const width = widths.get(key) ?? printedWidth(run, { ...style, size: 1 });
      // A font has only so many letters, while there is no end to what can be spelled out.
      if (run.font) widths.set(key, width);
      return { font: run.font, text: run.text, width: width * style.size };
    });
  }

  return {
    measure: (text: string, style: TypeStyle) => widthOf(toLetters(text, style)),

    breakLines: (text: string, style: TypeStyle, width: number) =>
      text.split('\n').flatMap((paragraph) => breakParagraph(toLetters(paragraph, style), width)),

    print(line: Run[], style: TypeStyle, box: { left: number; width: number; baseline: number }) {
      const runs = joinRuns(line).map((run) => ({ ...run, width: printedWidth(run, style) }));
      let left = style.isFigure ? box.left + box.width - widthOf(runs) : box.left;
      for (const run of runs) {
        inFontOf(pdf, run, style.size)
          .fillColor(style.colour)
          .text(run.text, left, box.baseline, {
            ...featuresOf(style),
            lineBreak: false,
            baseline: 'alphabetic',
          });
        left += run.width;
      }
    },
  };
}
