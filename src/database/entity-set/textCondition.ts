import { foldCase } from '../../engine/model/foldCase';
import type { SqlCondition } from './entitySet';

/** Shorter text, such as "wc", occurs in many GUIDs by chance. */
const MIN_GUID_FRAGMENT_LENGTH = 4;
/** SQLite refuses a pattern of over 50,000 bytes. */
const MAX_PATTERN_LENGTH = 1000;
/** The characters that JSON escapes, and the wildcards of GLOB. */
const JSON_OR_GLOB_SYNTAX = /[^ -\uffff]|["\\*?[]/g;

/** Matches a name, Tag, LongName or GUID. `instr` has no wildcards, unlike LIKE. */
export function createTextCondition(
  typedText: string,
  { searchText, guid } = { searchText: 'search_text', guid: 'guid' },
): SqlCondition {
  const text = typedText.trim();
  if (text === '') return { sql: 'TRUE', params: [] };

  const matchPosition = `instr(${searchText}, ?)`;
  const foldedText = foldCase(text);
  if (text.length >= MIN_GUID_FRAGMENT_LENGTH) return { sql: matchPosition, params: [foldedText] };
  // The GUID is the last line of searchText. It still matches whole, as some files have short ones.
  return {
    sql: `(${matchPosition} BETWEEN 1 AND length(${searchText}) - ifnull(length(${guid}), 0)
      OR ${guid} = ? COLLATE NOCASE)`,
    params: [foldedText, text],
  };
}

/** A GLOB pattern that matches `text` inside a JSON string, and may match more. */
function createPattern(text: string): string {
  return text.length > MAX_PATTERN_LENGTH ? '*' : text.replace(JSON_OR_GLOB_SYNTAX, '*');
}

/** `pattern` rules out most blocks, several times faster than `itemCondition` on each item does. */
function selectItemMask(
  column: string,
  pattern: string,
  itemCondition: SqlCondition,
): SqlCondition {
  return {
    sql: `iif(${column} GLOB ?,
      (SELECT ifnull(sum(1 << key), 0) FROM json_each(${column}) WHERE ${itemCondition.sql}), 0)`,
    params: [`*${pattern}*`, ...itemCondition.params],
  };
}

/** The mask of the matches of `createTextCondition`, as an expression on `label_prefixes`. */
export function selectTextMask(typedText: string): SqlCondition {
  const text = typedText.trim();
  const foldedText = foldCase(text);
  const pattern = createPattern(foldedText);
  const containsText = { sql: 'instr(value, ?)', params: [foldedText] };
  const labelMask = selectItemMask('labels', pattern, containsText);
  const guidMask =
    text.length >= MIN_GUID_FRAGMENT_LENGTH
      ? selectItemMask('guids', pattern, containsText)
      : selectItemMask('guids', `"${pattern}"`, { sql: 'value = ?', params: [foldedText] });
  return {
    sql: `iif(instr(common_prefix, ?), ~0, (
      SELECT ${labelMask.sql} | ${guidMask.sql} FROM search_blocks
      WHERE model_id = label_prefixes.model_id AND block = label_prefixes.block))`,
    params: [foldedText, ...labelMask.params, ...guidMask.params],
  };
}
