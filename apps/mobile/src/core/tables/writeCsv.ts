import Papa from 'papaparse';

/** Tells a spreadsheet that the file is UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Whole lines of CSV. Text that a spreadsheet would run as a formula stays text. */
function csvLines(rows: (string | number)[][]): string {
  return `${Papa.unparse(rows, { newline: '\r\n', escapeFormulae: /^\s*[=+\-@]|^[\t\r]/ })}\r\n`;
}

export function csvFile(rows: (string | number)[][]): string {
  return BYTE_ORDER_MARK + csvLines(rows);
}
