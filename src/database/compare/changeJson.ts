/** The stored form of a change. Tuples take under half the space of objects. */
import type { ChangeKind, ElementChange, FieldChange, FieldValue } from './comparison';

type ValueTuple = [
  value: FieldValue['value'],
  unit?: FieldValue['unit'],
  siValue?: FieldValue['siValue'],
  measure?: FieldValue['measure'],
];

type FieldTuple = [
  setName: string | null,
  name: string,
  oldValue: ValueTuple,
  newValue: ValueTuple,
];

type ChangeTuple = [
  idA: number | null,
  idB: number | null,
  guid: string | null,
  className: string,
  name: string | null,
  longName: string | null,
  storeyName: string | null,
  fields: FieldTuple[],
  searchText: string,
];

/** Builds the `ChangeTuple` of `pair`, given its `element` row and that element's `storey` row. */
export const CHANGE_TUPLE = `json_array(pair.id_a, pair.id_b, element.guid, element.class_name,
  element.name, element.long_name, storey.name, json(pair.fields), element.search_text)`;

/** One row for each stored change, as `change`, beside its `page`. */
export const STORED_CHANGES = 'comparison_pages page CROSS JOIN json_each(page.changes) change';

export const CHANGE_COLUMNS = {
  idA: 'change.value ->> 0',
  idB: 'change.value ->> 1',
  guid: 'change.value ->> 2',
  className: 'change.value ->> 3',
  name: 'change.value ->> 4',
  storeyName: 'change.value ->> 6',
  fields: 'change.value -> 7',
  searchText: 'change.value ->> 8',
} as const;

/** Of a row `field` of `json_each(CHANGE_COLUMNS.fields)`. The values stay JSON. */
export const FIELD_COLUMNS = {
  setName: 'field.value ->> 0',
  name: 'field.value ->> 1',
  oldValue: "field.value -> '$[2][0]'",
  oldUnit: "field.value ->> '$[2][1]'",
  newValue: "field.value -> '$[3][0]'",
  newUnit: "field.value ->> '$[3][1]'",
} as const;

function decodeValue([value, unit = null, siValue = null, measure = null]: ValueTuple): FieldValue {
  return { value, unit, siValue, measure };
}

function decodeField([setName, name, oldValue, newValue]: FieldTuple): FieldChange {
  return { setName, name, oldValue: decodeValue(oldValue), newValue: decodeValue(newValue) };
}

export function decodeChange(kind: ChangeKind, changeJson: string): ElementChange {
  const [idA, idB, guid, className, name, longName, storeyName, fields] = JSON.parse(
    changeJson,
  ) as ChangeTuple;
  return {
    kind,
    entityIds: { A: idA, B: idB },
    side: idB === null ? 'A' : 'B',
    id: (idB ?? idA) as number,
    guid,
    className,
    name,
    longName,
    storeyName,
    fields: fields.map(decodeField),
  };
}
