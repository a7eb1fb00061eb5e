const RELATIVE_TOLERANCE = 1e-6;
/** Exporters write zero as 2.1e-13 and the like, which no relative tolerance covers. */
const ZERO_TOLERANCE = 1e-9;

/** A whole number without a unit is a count, a date or an identifier, which no exporter rounds. */
function isExactNumber(alias: string): string {
  return `${alias}.unit IS NULL AND ${alias}.value = round(${alias}.value)`;
}

function isWithinTolerance(first: string, second: string): string {
  return `abs(${first} - ${second}) <= ${RELATIVE_TOLERANCE} * max(abs(${first}), abs(${second}))`;
}

/** The numbers of a list, a range or a table have the tolerance of a single number. */
const HAS_SAME_ITEMS = `json_array_length(a.si_items) = json_array_length(b.si_items)
  AND NOT EXISTS (
    SELECT 1 FROM (SELECT value AS item_a, b.si_items ->> key AS item_b FROM json_each(a.si_items))
    WHERE NOT CASE
      WHEN typeof(item_a) IN ('text', 'null') OR typeof(item_b) IN ('text', 'null')
        THEN item_a IS item_b
      WHEN a.unit IS NULL AND item_a = round(item_a) AND item_b = round(item_b) THEN item_a = item_b
      ELSE max(abs(item_a), abs(item_b)) < ${ZERO_TOLERANCE}
        OR ${isWithinTolerance('item_a', 'item_b')}
    END)`;

/** For the properties `a` and `b`. Absent, unset and empty text all mean that there is no value. */
export const IS_SAME_VALUE = `CASE
  WHEN coalesce(a.value, '') = '' AND coalesce(b.value, '') = '' THEN TRUE
  WHEN a.value_type IS NOT b.value_type THEN FALSE
  WHEN a.value_type = 'list' THEN ${HAS_SAME_ITEMS}
  WHEN a.value_type <> 'number' THEN a.value = b.value
  WHEN ${isExactNumber('a')} AND ${isExactNumber('b')} THEN a.value = b.value
  WHEN max(abs(a.value), abs(b.value)) < ${ZERO_TOLERANCE}
    AND (a.measure IS NOT NULL OR a.value * b.value <= 0) THEN TRUE
  ELSE ${isWithinTolerance('a.si_value', 'b.si_value')}
END`;
