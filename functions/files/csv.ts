import Papa from 'papaparse';

const NEWLINE = '\r\n';
/** Tells a spreadsheet that the file is UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Text that a spreadsheet would run. A negative number is not such text. */
const FORMULA = /^(?!-\d+(\.\d+)?$)[=+\-@]/;

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

/** Rows, each with its line end, so that pieces can be joined as they are. */
export const csvRows = (rows: unknown[][]) =>
  rows.length > 0 ? Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA }) + NEWLINE : '';

/** The start of a file. */
export const csvHeader = (columns: string[]) => BYTE_ORDER_MARK + csvRows([columns]);
