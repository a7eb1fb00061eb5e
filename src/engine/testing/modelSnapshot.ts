import type { IfcModel } from '../step/ifcModel';
import { LeadingListReader } from '../step/leadingLists';
import { UserFacingError } from '../userFacingError';

function readEveryAttribute(model: IfcModel, id: number): unknown[] {
  const record = model.getRecord(id);
  if (!record) throw new Error(`Record #${id} is indexed but cannot be read`);
  const attributes = record.ifcClass.attributeNames.map((name) => [
    record.getValue(name),
    record.getString(name),
    record.getNumbers(name),
    record.getReferenceIds(name),
  ]);
  return [
    id,
    record.className,
    record.getValues(),
    attributes,
    model.readCoordinates(id, [], 0),
    ...[true, false].map((hasReferences) =>
      new LeadingListReader(model, [record.className], hasReferences).readLists([id]),
    ),
    model.findIdenticalId(id),
  ];
}

/** Everything that a model decodes to, or the cause of its refusal. Any other error is rethrown. */
export function takeModelSnapshot(readModel: () => IfcModel): object {
  try {
    const model = readModel();
    const records = [...model.index.ids].map((id) => readEveryAttribute(model, id));
    return { header: model.header, problems: model.problems, records };
  } catch (error) {
    if (error instanceof UserFacingError && error.detail) return { cause: error.detail };
    throw error;
  }
}
