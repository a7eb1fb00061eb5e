import { QUERY_TEXT } from '../../constants/text/queryText';
import { takesValue, type QueryRow } from '../../database/query/queryRow';
import { getPluralClassLabel } from '../../utils/classLabels';

function describeCondition({ propName, operator, value }: QueryRow): string {
  const condition = `${propName.trim()} ${QUERY_TEXT.operators[operator]}`;
  return takesValue(operator) ? `${condition} ${value.trim()}` : condition;
}

/** Gives a query as one phrase: "Walls where IsExternal equals true". */
export function describeQuery(rows: QueryRow[]): string {
  const conjunction = ` ${QUERY_TEXT.and} `;
  const types = new Set(
    rows.filter(({ type }) => type).map(({ type }) => getPluralClassLabel(type)),
  );
  const subject = [...types].join(conjunction) || QUERY_TEXT.allElements;
  const conditions = rows.filter(({ propName }) => propName.trim()).map(describeCondition);
  return conditions.length > 0
    ? `${subject} ${QUERY_TEXT.where} ${conditions.join(conjunction)}`
    : subject;
}
