/** Names that a spreadsheet, a browser, a CSV reader or SQLite could take for code. */
export const HOSTILE_NAMES = ['=1+1', '<script>', 'a,"b"', "'; --"];
