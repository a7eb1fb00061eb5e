/** Reads the result of `group_concat(id)`, which SQLite builds faster than a JSON array. */
export function parseIdList(idList: string | null): number[] {
  return JSON.parse(`[${idList ?? ''}]`) as number[];
}
