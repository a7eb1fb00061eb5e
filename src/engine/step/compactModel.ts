import { IdLookup } from './idLookup';
import { IfcModel } from './ifcModel';

/**
 * Returns a model whose index holds only the records in memory, which are a fraction of a file loaded
 * with `skipGeometry`. It still counts the other records, but cannot classify or locate any.
 */
export function compactModel(model: IfcModel): IfcModel {
  const { header, schema, problems, store, references, blocks } = model;
  const index = model.index.selectStoredRows();
  const idLookup = new IdLookup(index.fileSizeBytes);
  idLookup.addRows(index.ids, 0, index.count);
  idLookup.finishRows(index.ids, Math.max(...blocks.maxIds));
  const rowGroups = index.groupStoredRows(model.classes.map(({ rows }) => rows.length));
  const classes = model.classes.map((fileClass, classIndex) => ({
    ...fileClass,
    rows: rowGroups[classIndex],
  }));
  return new IfcModel(
    header,
    schema,
    problems,
    classes,
    index,
    store,
    references,
    idLookup,
    blocks,
  );
}
