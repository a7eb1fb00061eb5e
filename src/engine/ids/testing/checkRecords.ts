import { createModel } from '../../testing/stepFixtures';
import { checkSpecification } from '../checkSpecification';
import { parseIds } from '../document/parseIds';
import { LazyModelView } from '../view/lazyModelView';
import { createIdsText, type SpecificationParts } from './idsText';

export function parseIdsText(text: string) {
  return parseIds(new TextEncoder().encode(text));
}

/** The result of one specification. `found` maps each failing record's id to what was found. */
export function checkRecords(records: string[], parts: SpecificationParts, schema = 'IFC4') {
  const model = createModel(records, schema);
  const [specification] = parseIdsText(createIdsText([parts])).specifications;
  const { result, failures } = checkSpecification(specification, model, new LazyModelView(model));
  const found = Object.fromEntries(
    failures.map(({ record, findings }) => [
      record.id,
      findings.map((item) => item.found).join('; '),
    ]),
  );
  return { ...result, found };
}
