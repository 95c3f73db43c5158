import { dropRightWhile, sumBy } from 'es-toolkit';
import { chooseFonts, joinRuns, type Run } from './fonts';
import type { TypeStyle } from './styles';

// PDFKit wraps and aligns text of one font only, so lines that mix fonts are broken here.

const BREAKS_AFTER = /^[ \-/–—、。，\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]$/u;

const featuresOf = ({ isFigure }: TypeStyle): PDFKit.Mixins.TextOptions =>
  isFigure ? { features: ['tnum'] } : {};

const withoutEndSpace = (characters: Run[]) => dropRightWhile(characters, ({ text }) => text === ' ');

function intoWords(characters: Run[]): Run[][] {
  const words: Run[][] = [[]];
  for (const character of characters) {
    words.at(-1)?.push(character);
    if (BREAKS_AFTER.test(character.text)) words.push([]);
  }
  return words.filter((word) => word.length > 0);
}

export function createTypesetter(pdf: PDFKit.PDFDocument) {
  const printedWidth = ({ font, text }: Run, style: TypeStyle) =>
    pdf.font(font, style.size).widthOfString(text, featuresOf(style));

  // Shaping is slow, so lines are broken by the widths of single letters, each shaped once.
  const letterWidths = new Map<string, number>();
  function letterWidth(letter: Run, style: TypeStyle) {
    const key = `${letter.font.postscriptName} ${style.size} ${style.isFigure} ${letter.text}`;
    if (!letterWidths.has(key)) letterWidths.set(key, printedWidth(letter, style));
    return letterWidths.get(key)!;
  }
  const widthOf = (runs: Run[], style: TypeStyle) =>
    sumBy(runs, ({ font, text }) => sumBy([...text], (letter) => letterWidth({ font, text: letter }, style)));

  function breakParagraph(characters: Run[], style: TypeStyle, width: number): Run[][] {
    if (widthOf(characters, style) <= width) return [characters];
    const pieces = intoWords(characters).flatMap((word) =>
      widthOf(withoutEndSpace(word), style) > width ? word.map((character) => [character]) : [word],
    );
    let line: Run[] = [];
    let used = 0;
    const lines = [line];
    for (const piece of pieces) {
      if (used > 0 && used + widthOf(withoutEndSpace(piece), style) > width) {
        lines.push((line = []));
        used = 0;
      }
      used += widthOf(piece, style);
      line.push(...piece);
    }
    return lines.map(withoutEndSpace);
  }

  return {
    measure: (text: string, style: TypeStyle) => widthOf(chooseFonts(text, style.weight), style),

    breakLines: (text: string, style: TypeStyle, width: number) =>
      text
        .split('\n')
        .flatMap((paragraph) => breakParagraph(chooseFonts(paragraph, style.weight), style, width)),

    print(line: Run[], style: TypeStyle, box: { left: number; width: number; baseline: number }) {
      const runs = joinRuns(line).map((run) => ({ ...run, width: printedWidth(run, style) }));
      let left = style.isFigure ? box.left + box.width - sumBy(runs, ({ width }) => width) : box.left;
      for (const run of runs) {
        pdf
          .font(run.font, style.size)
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
