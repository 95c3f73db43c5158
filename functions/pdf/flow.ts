import { PAGE, type TypeStyle } from './styles';
import { createTypesetter } from './typeset';

export const COLUMN_GAP = 16;
/** A taller row may break over pages. */
const LINES_KEPT_TOGETHER = 8;
/** How far down its line the baseline lies. */
const BASELINE = 0.74;

export interface Cell {
  text: string;
  style: TypeStyle;
  width: number;
}

/** Fills pages from top to bottom, a row of cells at a time. */
export function createFlow(pdf: PDFKit.PDFDocument) {
  const typesetter = createTypesetter(pdf);
  let top = PAGE.top;
  let bottom = PAGE.bottom;

  function newPage() {
    pdf.addPage();
    top = PAGE.top;
  }

  /** Turns the page unless this much room is left. */
  function reserve(height: number, onNewPage?: () => void) {
    if (top + height <= bottom) return;
    newPage();
    onNewPage?.();
  }

  function row(cells: Cell[], { padding = 0, onNewPage }: { padding?: number; onNewPage?: () => void } = {}) {
    const columns = cells.map((cell) => ({
      ...cell,
      lines: typesetter.breakLines(cell.text, cell.style, cell.width),
    }));
    const lineCount = Math.max(...columns.map(({ lines }) => lines.length));
    const leading = Math.max(...cells.map(({ style }) => style.leading));
    reserve(Math.min(lineCount, LINES_KEPT_TOGETHER) * leading + 2 * padding, onNewPage);
    top += padding;
    for (let index = 0; index < lineCount; index++) {
      reserve(leading, onNewPage);
      let left = PAGE.left;
      for (const { lines, style, width } of columns) {
        typesetter.print(lines[index] ?? [], style, { left, width, baseline: top + leading * BASELINE });
        left += width + COLUMN_GAP;
      }
      top += leading;
    }
    top += padding;
  }

  return {
    measure: typesetter.measure,
    newPage,
    reserve,
    row,
    text: (text: string, style: TypeStyle) => row([{ text, style, width: PAGE.width }]),

    /** Leaves a gap, except at the top of a page. */
    skip(height: number) {
      if (top > PAGE.top) top += height;
    },

    rule(colour: string, thickness = 0.5) {
      pdf.rect(PAGE.left, top - thickness / 2, PAGE.width, thickness).fill(colour);
    },

    /** Comes last, when the number of pages is known. */
    addFooters(cellsOf: (page: number, pages: number) => Cell[]) {
      const pages = pdf.bufferedPageRange().count;
      bottom = Infinity;
      for (let page = 1; page <= pages; page++) {
        pdf.switchToPage(page - 1);
        top = PAGE.footer;
        row(cellsOf(page, pages));
      }
    },
  };
}

export type Flow = ReturnType<typeof createFlow>;

/** One part of a document, which prints itself where the flow has got to. */
export type Block = (flow: Flow) => void;
