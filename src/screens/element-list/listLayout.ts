export interface ListGroup {
  className: string;
  /** The index of its first element in the list's ordered ids. */
  firstElementIndex: number;
  elementCount: number;
}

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
    for (const group of groups) {
      this.sections.push({ group, headerIndex: this.itemCount, offset });
      const rowCount = collapsedClassNames.has(group.className) ? 0 : group.elementCount;
      this.itemCount += 1 + rowCount;
      offset += heights.header + rowCount * heights.row;
    }
    this.headerIndices = this.sections.map(({ headerIndex }) => headerIndex);
  }

  getItem(index: number): ListItem {
    const { group, headerIndex } = this.findSection(index);
    const rowIndex = index - headerIndex - 1;
    return { group, elementIndex: rowIndex < 0 ? null : group.firstElementIndex + rowIndex };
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
