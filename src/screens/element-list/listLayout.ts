import type { EntityGroup } from '../../database/entity-set/entityGroup';

export type ListGroup = Pick<EntityGroup, 'className' | 'entityCount'>;

export interface ListItem {
  group: ListGroup;
  /** Null for the group's header. */
  elementIndex: number | null;
}

interface ItemHeights {
  header: number;
  row: number;
}

interface Section {
  group: ListGroup;
  headerIndex: number;
  firstElementIndex: number;
  offset: number;
}

/** Computes any item of a grouped list from its index, so that no array of items is built. */
export class ListLayout {
  readonly itemCount: number = 0;
  readonly headerIndices: number[];
  private readonly sections: Section[] = [];

  constructor(
    groups: readonly ListGroup[],
    collapsedClassNames: ReadonlySet<string>,
    private readonly heights: ItemHeights,
  ) {
    let offset = 0;
    let firstElementIndex = 0;
    for (const group of groups) {
      this.sections.push({ group, headerIndex: this.itemCount, firstElementIndex, offset });
      firstElementIndex += group.entityCount;
      const rowCount = collapsedClassNames.has(group.className) ? 0 : group.entityCount;
      this.itemCount += 1 + rowCount;
      offset += heights.header + rowCount * heights.row;
    }
    this.headerIndices = this.sections.map(({ headerIndex }) => headerIndex);
  }

  getItem(index: number): ListItem {
    const { group, headerIndex, firstElementIndex } = this.findSection(index);
    const rowIndex = index - headerIndex - 1;
    return { group, elementIndex: rowIndex < 0 ? null : firstElementIndex + rowIndex };
  }

  getItemLayout(index: number): { index: number; offset: number; length: number } {
    const { header, row } = this.heights;
    const { offset, headerIndex } = this.findSection(index);
    const rowIndex = index - headerIndex - 1;
    return rowIndex < 0
      ? { index, offset, length: header }
      : { index, offset: offset + header + rowIndex * row, length: row };
  }

  private findSection(index: number): Section {
    return this.sections.findLast(({ headerIndex }) => headerIndex <= index) ?? this.sections[0];
  }
}
