import { isElementClass, isSpatialClass } from '../model/elements';
import { foldCase } from '../model/foldCase';
import { memoizeByKey } from '../memoize';
import { BATCH_ROW_COUNT, RowBuffer } from '../model/rows/rowBuffer';
import { rankNaturally } from '../model/structure/naturalOrder';
import { readStructure } from '../model/structure/readStructure';
import type { IfcModel } from '../step/ifcModel';
import type { IfcRecord } from '../step/ifcRecord';
import type { JobContext } from '../worker/jobContext';
import type { Failure } from './checkSpecification';
import type { Finding, IdsTableName } from './idsResult';

/** Sends failures as rows. Each element, and each distinct list of findings, is sent once a run. */
export class FailureRowWriter {
  private readonly buffer: RowBuffer<IdsTableName>;
  private readonly sentElementIds = new Set<number>();
  private readonly findingListIds = new Map<string, number>();
  private readonly getName = memoizeByKey(
    (id: number) => this.model.getRecord(id)?.getString('Name') ?? null,
  );
  private parentIds?: Map<number, number>;

  constructor(
    private readonly model: IfcModel,
    context: JobContext,
  ) {
    this.buffer = new RowBuffer(context, { ids_elements: [], ids_findings: [], ids_failures: [] });
  }

  async writeFailures(specificationIndex: number, failures: Failure[]): Promise<void> {
    const names = failures.map(({ record }) => record.getString('Name'));
    const sortRanks = rankNaturally(names);
    for (const [index, { record, findings }] of failures.entries()) {
      if (!this.sentElementIds.has(record.id)) this.addElement(record, names[index]);
      const findingListId = this.internFindings(findings);
      this.buffer.rows.ids_failures.push([
        specificationIndex,
        sortRanks[index],
        record.id,
        findingListId,
      ]);
      if (index % BATCH_ROW_COUNT === 0) await this.buffer.sendFullBatches();
    }
  }

  flushRows(): Promise<void> {
    return this.buffer.sendAllBatches();
  }

  private addElement(record: IfcRecord, name: string | null): void {
    const { id, ifcClass } = record;
    const guid = record.getString('GlobalId');
    const longName = record.getString('LongName');
    const storeyName = this.findStoreyName(id);
    const hasDetail =
      isElementClass(ifcClass) || isSpatialClass(ifcClass) || ifcClass.isA('IfcProject');
    const searchText = foldCase([name, longName, storeyName, guid].join('\n'));
    this.buffer.rows.ids_elements.push([
      id,
      ifcClass.name,
      Number(hasDetail),
      guid,
      name,
      longName,
      storeyName,
      searchText,
    ]);
    this.sentElementIds.add(id);
  }

  private findStoreyName(id: number): string | null {
    this.parentIds ??= readStructure(this.model).parentIds;
    let parentId = this.parentIds.get(id);
    while (parentId !== undefined && !this.model.getClass(parentId)?.isA('IfcBuildingStorey')) {
      parentId = this.parentIds.get(parentId);
    }
    return parentId === undefined ? null : this.getName(parentId);
  }

  private internFindings(findings: Finding[]): number {
    const key = JSON.stringify(findings);
    const existingId = this.findingListIds.get(key);
    if (existingId !== undefined) return existingId;
    const listId = this.findingListIds.size;
    this.findingListIds.set(key, listId);
    for (const { requirementIndex, found } of findings) {
      this.buffer.rows.ids_findings.push([listId, requirementIndex, found]);
    }
    return listId;
  }
}
