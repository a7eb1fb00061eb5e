export type TableFormat = 'csv' | 'xlsx' | 'json';

export type TableCell = string | number | boolean | null;

export interface Table {
  /** The worksheet's name in XLSX: at most 31 characters, and never text from a model. */
  sheetName: string;
  headers: string[];
  rowCount: number;
  pages: AsyncGenerator<TableCell[][]>;
}
