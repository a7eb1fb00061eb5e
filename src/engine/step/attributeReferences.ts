import { NO_ENTRY } from './referenceStore';
import type { IfcModel } from './ifcModel';

/** Reads `getReferenceIds` of one attribute from many records, without allocating for each. */
export class AttributeReferences {
  /** Each call of `readRow` overwrites the first items. */
  readonly ids: number[] = [0];
  /** By class index. */
  private readonly attributeIndexes: (number | null)[];

  constructor(
    private readonly model: IfcModel,
    private readonly attributeName: string,
  ) {
    this.attributeIndexes = new Array<number | null>(model.classes.length).fill(null);
  }

  /** Returns the number of ids. `row` is in memory. */
  readRow(row: number): number {
    const { index, references } = this.model;
    const entry = index.referenceEntries[row];
    if (entry === NO_ENTRY) return this.parseRow(row);
    const attributeIndex =
      this.attributeIndexes[index.classIndexes[row]] ?? this.findAttributeIndex(row);
    const { words, attributeIndexes } = references;
    const end = words[entry];
    let count = 0;
    for (let word = entry + 1; word < end; word++) {
      if (attributeIndexes[word] === attributeIndex) this.ids[count++] = words[word];
    }
    return count;
  }

  private parseRow(row: number): number {
    const ids = this.model.getRecordAt(row).getReferenceIds(this.attributeName);
    ids.forEach((id, index) => (this.ids[index] = id));
    return ids.length;
  }

  private findAttributeIndex(row: number): number {
    const attributeIndex = this.model.getClassAt(row).getAttributeIndex(this.attributeName);
    this.attributeIndexes[this.model.index.classIndexes[row]] = attributeIndex;
    return attributeIndex;
  }
}
