import { MATCHED_ELEMENTS, type ChangeQuery } from './changeQuery';
import type { BuiltInField } from './comparison';

/** In metres. A move of one millimetre is a change. */
const LENGTH_TOLERANCE = 0.0009;
const RELATIVE_TOLERANCE = 0.001;
/** In metres. Rounded coordinates shift a face by this much, which matters on a thin or small part. */
const COORDINATE_ROUNDING = 0.00005;
/** A 12-sided polygon has 95.5% of its circle's area, and an elbow is faceted in two directions. */
const FACETING_TOLERANCE = 0.08;
/** That polygon is up to 3.5% narrower than its circle. The limit is in metres. */
const FACETING_SIZE_FRACTION = 0.035;
const MAX_FACETING_LENGTH = 0.025;

/** For the shapes `a` and `b`. */
const MAY_BE_REFACETED = '(a.is_curved AND b.is_curved AND a.triangle_count <> b.triangle_count)';
/** Openings that could not be cut change a shape's volume and area, but not its bounds. */
const ARE_BOTH_CUT = 'a.problem IS NULL AND b.problem IS NULL';

interface ShapeMeasure {
  name: BuiltInField;
  unit: string;
  selectValue: (alias: string) => string;
  tolerance: string;
  /** When the measure means anything. */
  condition: string;
}

function listAxisMeasures(axis: 'X' | 'Y' | 'Z'): ShapeMeasure[] {
  const selectSize = (alias: string): string => `(${alias}.max_${axis} - ${alias}.min_${axis})`;
  const selectCenter = (alias: string): string =>
    `((${alias}.max_${axis} + ${alias}.min_${axis}) / 2)`;
  const facetingError = `iif(${MAY_BE_REFACETED},
    min(${FACETING_SIZE_FRACTION} * max(${selectSize('a')}, ${selectSize('b')}), ${MAX_FACETING_LENGTH}), 0)`;
  return [
    {
      name: `center${axis}`,
      unit: 'm',
      selectValue: selectCenter,
      tolerance: `max(${LENGTH_TOLERANCE}, ${facetingError} / 2)`,
      condition: 'TRUE',
    },
    {
      name: `size${axis}`,
      unit: 'm',
      selectValue: selectSize,
      tolerance: `max(${LENGTH_TOLERANCE}, ${facetingError})`,
      condition: 'TRUE',
    },
  ];
}

function selectTolerance(column: 'volume' | 'area', roundingError: string): string {
  const fraction = `iif(${MAY_BE_REFACETED}, ${FACETING_TOLERANCE}, ${RELATIVE_TOLERANCE})`;
  return `max(${fraction} * max(a.${column}, b.${column}), ${roundingError})`;
}

const BOX_EDGE_LENGTH = '4 * (a.max_x - a.min_x + a.max_y - a.min_y + a.max_z - a.min_z)';

const MEASURES: ShapeMeasure[] = [
  ...(['X', 'Y', 'Z'] as const).flatMap(listAxisMeasures),
  {
    name: 'volume',
    unit: 'm³',
    selectValue: (alias) => `${alias}.volume`,
    tolerance: selectTolerance('volume', `${COORDINATE_ROUNDING} * a.area`),
    condition: `${ARE_BOTH_CUT} AND a.is_closed IS NOT 0 AND b.is_closed IS NOT 0`,
  },
  {
    name: 'area',
    unit: 'm²',
    selectValue: (alias) => `${alias}.area`,
    tolerance: selectTolerance('area', `${COORDINATE_ROUNDING} * ${BOX_EDGE_LENGTH}`),
    condition: ARE_BOTH_CUT,
  },
];

/** The difference is NULL where one model gives the element no body, which is a change. */
function isMeasureChanged({ selectValue, tolerance, condition }: ShapeMeasure): string {
  const difference = `abs(${selectValue('a')} - ${selectValue('b')})`;
  return `(${condition} AND coalesce(${difference} > ${tolerance}, TRUE))`;
}

function selectFieldTuple(measure: ShapeMeasure): string {
  const [oldValue, newValue] = ['a', 'b'].map(
    (alias) => `json_array(round(${measure.selectValue(alias)}, 7), '${measure.unit}')`,
  );
  return `iif(${isMeasureChanged(measure)},
    json_array(NULL, '${measure.name}', ${oldValue}, ${newValue}), NULL)`;
}

const SHAPE_JOINS = `LEFT JOIN shapes a ON a.model_id = ?1 AND a.id = id_a
  LEFT JOIN shapes b ON b.model_id = ?2 AND b.id = id_b`;

const MATCHED_SHAPES = `(
  SELECT a.id AS id_a, b.id AS id_b, b.group_class, b.sort_rank FROM ${MATCHED_ELEMENTS}
) ${SHAPE_JOINS}`;

const IS_UNBUILT = '(a.triangle_count IS 0 OR b.triangle_count IS 0)';

function selectUnbuiltIds(model: string): string {
  return `SELECT id FROM shapes WHERE model_id = ${model} AND triangle_count = 0`;
}

// The unary plus keeps the planner on the GUID index.
export const UNBUILT_SHAPE_QUERY = `SELECT 1 FROM ${MATCHED_ELEMENTS}
  WHERE +a.id IN (${selectUnbuiltIds('?1')}) OR +b.id IN (${selectUnbuiltIds('?2')})`;

/** Rules out most shapes before any tolerance is computed. */
const IS_IDENTICAL = ['min_x', 'min_y', 'min_z', 'max_x', 'max_y', 'max_z', 'volume', 'area']
  .map((column) => `a.${column} IS b.${column}`)
  .join(' AND ');

export const RESHAPED_QUERY: ChangeQuery = {
  candidateQuery: `SELECT id_a, id_b, group_class, sort_rank FROM ${MATCHED_SHAPES}
    WHERE NOT (${IS_IDENTICAL}) AND NOT ${IS_UNBUILT}
      AND (${MEASURES.map(isMeasureChanged).join(' OR ')})`,
  fieldQuery: `SELECT candidate.*,
      '[' || concat_ws(',', ${MEASURES.map(selectFieldTuple).join(', ')}) || ']' AS fields
    FROM candidate ${SHAPE_JOINS}`,
};
