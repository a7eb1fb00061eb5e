import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createSearchSet } from '../../database/entities/entitiesDao';
import { HOSTILE_NAMES } from '../../database/entities/testing/hostileNames';
import { SQUARE_FOOT, type TestElement } from '../../database/entities/testing/testBuilding';
import { listEntitySetPropertyColumns } from '../../database/export/exportDao';
import type { TableFormat } from '../../engine/export/table';
import { formatStepString } from '../../engine/writer/stepLiterals';
import { createElementExport } from './elementExport';
import { openExportableBuilding } from './testing/testExport';

const GUID = '2O2Fr$t4X7Zf8NOew3FLOH';
const FACADE: TestElement = {
  name: 'Außenwand',
  guid: GUID,
  properties: { IsExternal: 'IFCBOOLEAN(.T.)', Offset: 'IFCLENGTHMEASURE(-12.5)' },
};
const HOSTILE_ELEMENTS = HOSTILE_NAMES.map((name) => ({
  name,
  properties: { Note: `IFCLABEL(${formatStepString(name)})` },
}));

/** Exports the elements whose name contains `text`, with a column for each of their properties. */
async function exportElements(format: TableFormat, elements: TestElement[], text = '') {
  const { model, runExport } = await openExportableBuilding(elements);
  const entitySet = createSearchSet(model.modelFile.id, { text, groupClass: null, storey: 'all' });
  const propertyColumns = await listEntitySetPropertyColumns(
    model.services.databases.cache,
    entitySet,
  );
  return runExport(createElementExport(model, { format, entitySet, propertyColumns }));
}

function readCsvColumn(content: Buffer, header: string): string[] {
  const { data } = Papa.parse<Record<string, string>>(content.toString(), {
    header: true,
    skipEmptyLines: true,
  });
  return data.map((row) => row[header]);
}

describe('CSV', () => {
  it('has a byte-order mark, CRLF line ends, and a column for each chosen property', async () => {
    expect((await exportElements('csv', [FACADE])).toString()).toBe(
      '\uFEFFguid,type,name,storey,Pset_Common.IsExternal,Pset_Common.Offset (mm)\r\n' +
        `${GUID},IfcWall,Außenwand,Level 1,true,-12.5\r\n`,
    );
  });

  it('is only a header row for an empty list', async () => {
    expect((await exportElements('csv', [FACADE], 'door')).toString()).toBe(
      '\uFEFFguid,type,name,storey\r\n',
    );
  });

  it('keeps natural name order across pages', async () => {
    const names = Array.from({ length: 4100 }, (_, index) => `Wall ${index}`);
    const content = await exportElements('csv', names.map((name) => ({ name })).reverse());
    expect(readCsvColumn(content, 'name')).toEqual(names);
  });

  it("writes a value with its unit when that is not the column's", async () => {
    const content = await exportElements('csv', [
      { name: 'A', quantities: { NetSideArea: 10 } },
      { name: 'B', quantities: { NetSideArea: 100 }, areaUnit: SQUARE_FOOT },
    ]);
    expect(readCsvColumn(content, 'Qto_Base.NetSideArea (m²)')).toEqual(['10', '100 ft²']);
  });

  it.each(['name', 'Pset_Common.Note'])('keeps hostile text in %s as text', async (header) => {
    const content = await exportElements('csv', HOSTILE_ELEMENTS);
    expect(new Set(readCsvColumn(content, header))).toEqual(
      new Set(["'=1+1", '<script>', 'a,"b"', "'; --"]),
    );
  });

  it('leaves a name that is a negative number unescaped', async () => {
    expect(readCsvColumn(await exportElements('csv', [{ name: '-1' }]), 'name')).toEqual(['-1']);
  });

  it.each(['+A1', '-A1', '@SUM(A1)', '=1+1\nsecond line', ' =1+1', '-1+1', '-1\n+1'])(
    'escapes the formula %j',
    async (name) => {
      expect(readCsvColumn(await exportElements('csv', [{ name }]), 'name')).toEqual([`'${name}`]);
    },
  );
});

describe('JSON', () => {
  it('holds the project, and each element with its typed values', async () => {
    const { project, entities } = JSON.parse((await exportElements('json', [FACADE])).toString());
    expect(project).toMatchObject({ name: 'Depot', schema: 'IFC4', lengthUnit: 'mm' });
    expect(entities).toEqual([
      {
        guid: GUID,
        type: 'IfcWall',
        name: 'Außenwand',
        storey: 'Level 1',
        psets: { Pset_Common: { IsExternal: true, Offset: -12.5 } },
      },
    ]);
  });

  it('is valid for an empty list', async () => {
    expect(JSON.parse((await exportElements('json', [])).toString()).entities).toEqual([]);
  });

  it.each([...HOSTILE_NAMES, '__proto__', '[1]'])('keeps %s as text', async (name) => {
    const element = { name, properties: { [name]: `IFCLABEL(${formatStepString(name)})` } };
    const [entity] = JSON.parse((await exportElements('json', [element])).toString()).entities;
    expect([entity.name, Object.entries(entity.psets.Pset_Common)]).toEqual([name, [[name, name]]]);
  });
});

describe('XLSX', () => {
  async function exportSheetXml(elements: TestElement[]) {
    const parts = unzipSync(await exportElements('xlsx', elements));
    return new TextDecoder().decode(parts['xl/worksheets/sheet1.xml']);
  }

  it('stores booleans and numbers in their own cell types', async () => {
    expect(await exportSheetXml([FACADE])).toContain(
      '<c r="E2" t="b"><v>1</v></c><c r="F2"><v>-12.5</v></c>',
    );
  });

  it.each(HOSTILE_NAMES)('stores the name %s as a string, with no formula', async (name) => {
    const escapedName = name.replace('<', '&lt;').replace('>', '&gt;');
    expect(await exportSheetXml([{ name }])).toContain(
      `<c r="C2" t="inlineStr"><is><t>${escapedName}</t></is></c>`,
    );
  });
});
