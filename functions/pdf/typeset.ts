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
  const widthOf = (runs: Run[], style: TypeStyle) =>
    sumBy(joinRuns(runs), ({ font, text }) =>
      pdf.font(font, style.size).widthOfString(text, featuresOf(style)),
    );

  function breakParagraph(characters: Run[], style: TypeStyle, width: number): Run[][] {
    if (widthOf(characters, style) <= width) return [characters];
    const pieces = intoWords(characters).flatMap((word) =>
      widthOf(withoutEndSpace(word), style) > width ? word.map((character) => [character]) : [word],
    );
    let line: Run[] = [];
    let used = 0;
    const lines = [line];
    /** Counts the kerning against the line's last character too. */
    const widthAdded = (piece: Run[]) =>
      widthOf([...line.slice(-1), ...piece], style) - widthOf(line.slice(-1), style);
    for (const piece of pieces) {
      if (used > 0 && used + widthAdded(withoutEndSpace(piece)) > width) {
        lines.push((line = []));
        used = 0;
      }
      used += widthAdded(piece);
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
      let left = style.isFigure ? box.left + box.width - widthOf(line, style) : box.left;
      for (const run of joinRuns(line)) {
        pdf
          .font(run.font, style.size)
          .fillColor(style.colour)
          .text(run.text, left, box.baseline, {
            ...featuresOf(style),
            lineBreak: false,
            baseline: 'alphabetic',
          });
        left += widthOf([run], style);
      }
    },
  };
}
