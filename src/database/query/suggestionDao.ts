import { foldCase } from '../../engine/model/foldCase';
import type { SqlDatabase } from '../sqlDatabase';

const SUGGESTION_COUNT = 8;
/** Sorting all distinct values of a large model would delay the query that is run next. */
const MAX_CANDIDATE_COUNT = 1000;

/** Property names that contain `typedText`: those that start with it first, then the most used. */
export async function suggestPropertyNames(
  cache: SqlDatabase,
  modelId: string,
  typedText: string,
): Promise<string[]> {
  const foldedText = foldCase(typedText.trim());
  const rows = await cache.getAllAsync<{ name: string }>(
    `SELECT min(name) AS name FROM property_names
     WHERE model_id = ? AND element_count > 0 AND folded_name <> '' AND instr(folded_name, ?)
     GROUP BY folded_name
     ORDER BY instr(folded_name, ?) > 1, sum(element_count) DESC, folded_name
     LIMIT ${SUGGESTION_COUNT}`,
    [modelId, foldedText, foldedText],
  );
  return rows.map(({ name }) => name);
}

/** Values of `propertyName` that contain `typedText`, written as the user would type them. */
export async function suggestPropertyValues(
  cache: SqlDatabase,
  modelId: string,
  propertyName: string,
  typedText: string,
): Promise<string[]> {
  const rows = await cache.getAllAsync<{ text: string }>(
    `SELECT DISTINCT CASE value_type
         WHEN 'number' THEN format('%.12g', value)
         WHEN 'text' THEN trim(value)
         ELSE substr(folded_value, 1, instr(folded_value || char(10), char(10)) - 1)
       END AS text
     FROM (SELECT DISTINCT value, value_type, folded_value FROM set_values
       WHERE model_id = ?1 AND folded_name = ?2 AND instr(folded_value, ?3)
       LIMIT ${MAX_CANDIDATE_COUNT})
     WHERE text <> '' AND (value_type = 'text' OR instr(text, ?3))
     ORDER BY value LIMIT ${SUGGESTION_COUNT}`,
    [modelId, foldCase(propertyName.trim()), foldCase(typedText.trim())],
  );
  return rows.map(({ text }) => text);
}

/** The units in which the model gives `propertyName`, and in which a query compares it. */
export async function listPropertyUnits(
  cache: SqlDatabase,
  modelId: string,
  propertyName: string,
): Promise<string[]> {
  const rows = await cache.getAllAsync<{ unit: string }>(
    `SELECT DISTINCT unit FROM set_values
     WHERE model_id = ? AND folded_name = ? AND unit IS NOT NULL ORDER BY unit`,
    [modelId, foldCase(propertyName.trim())],
  );
  return rows.map(({ unit }) => unit);
}
