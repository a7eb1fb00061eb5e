/** How the changes of one kind are found. In all of its SQL, `?1` is model A and `?2` is model B. */
export interface ChangeQuery {
  /** Selects `id_a`, `id_b`, `group_class` and `sort_rank` of the elements that may have changed. */
  candidateQuery: string;
  /**
   * Selects the rows of the table `candidate (position, id_a, id_b)` that did change, each with its
   * changed `fields` as JSON.
   */
  fieldQuery: string;
}

/** An element without a GUID of its own cannot be matched. */
export function hasUniqueGuid(alias: string): string {
  return `(trim(coalesce(${alias}.guid, '')) <> '' AND NOT ${alias}.has_duplicate_guid)`;
}

/** The rows `other` of the model `modelParameter` that have the GUID of the row `element`. */
export function selectSameGuid(modelParameter: string): string {
  return `FROM entities other INDEXED BY entities_by_guid
    WHERE other.guid = element.guid AND other.model_id = ${modelParameter}`;
}

/** Each element `b` of B, with the element `a` of A that has its GUID. */
export const MATCHED_ELEMENTS = `entities b
  CROSS JOIN entities a INDEXED BY entities_by_guid
    ON b.model_id = ?2 AND b.is_element = 1 AND ${hasUniqueGuid('b')}
    AND a.guid = b.guid AND a.model_id = ?1 AND a.is_element = 1 AND NOT a.has_duplicate_guid`;
