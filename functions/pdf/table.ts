import { sum, sumBy } from 'es-toolkit';
import { COLUMN_GAP, type Block, type Flow } from './flow';
import { INK, PAGE, TYPE, type TypeStyle } from './styles';

const ROW_PADDING = 5;
/** The column titles never stand alone at the foot of a page. */
const ROOM_FOR_TABLE = 64;

interface Column {
  title: string;
  /** Its part of the width that the others leave; its text wraps. Without it, a column fits its widest cell. */
  stretch?: number;
  isFigure?: boolean;
}

interface Table {
  columns: Column[];
  rows: string[][];
  /** A last row, in bold. */
  total?: string[];
}

function columnWidths(flow: Flow, { columns, rows, total = [] }: Table): number[] {
  const fitted = columns.map(({ title, stretch, isFigure }, index) => {
    if (stretch) return 0;
    const measure = (text: string | undefined, style: TypeStyle) =>
      flow.measure(text ?? '', { ...style, isFigure });
    return rows.reduce(
      (widest, row) => Math.max(widest, measure(row[index], TYPE.body)),
      Math.max(measure(title, TYPE.columnTitle), measure(total[index], TYPE.strong)),
    );
  });
  const spare = PAGE.width - sum(fitted) - COLUMN_GAP * (columns.length - 1);
  const allStretch = sumBy(columns, ({ stretch = 0 }) => stretch);
  return columns.map(({ stretch }, index) =>
    stretch ? (spare * stretch) / allStretch : (fitted[index] ?? 0),
  );
}

/** A table that repeats its column titles on each page. Give every column of people's own text a `stretch`. */
export const table =
  ({ columns, rows, total }: Table): Block =>
  (flow) => {
    const widths = columnWidths(flow, { columns, rows, total });

    function printRow(texts: string[], style: TypeStyle, onNewPage?: () => void) {
      const cells = columns.map(({ isFigure }, index) => ({
        text: texts[index] ?? '',
        style: { ...style, isFigure },
        width: widths[index] ?? 0,
      }));
      flow.row(cells, { padding: ROW_PADDING, onNewPage });
    }

    function printTitles() {
      const titles = columns.map(({ title }) => title);
      printRow(titles, TYPE.columnTitle);
      flow.rule(INK.muted);
    }

    flow.skip(6);
    flow.reserve(ROOM_FOR_TABLE);
    printTitles();
    for (const row of rows) {
      printRow(row, TYPE.body, printTitles);
      flow.rule(INK.hairline);
    }
    if (!total) return;
    flow.rule(INK.muted);
    printRow(total, TYPE.strong, printTitles);
  };
