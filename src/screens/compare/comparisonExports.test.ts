import { expect, it } from 'vitest';
import { compareRevisions, createWalls } from '../../database/compare/testing/compareTestModels';
import { createTestServices } from '../../services/testing/testServices';
import type { FileExport } from '../export/fileExport';
import { createTableExport } from '../export/tableExport';
import { createComparisonReport, createComparisonTable } from './comparisonExports';

function createFacade(name: string, width: number, isExternal: 'T' | 'F') {
  const properties = {
    IsExternal: `IFCBOOLEAN(.${isExternal}.)`,
    Width: `IFCLENGTHMEASURE(${width}.)`,
  };
  return { name, guid: 'facade', properties };
}

async function compareFacades() {
  const services = await createTestServices();
  const { comparison } = await compareRevisions(
    [createFacade('Facade', 200, 'T'), ...createWalls('Gone')],
    [createFacade('=<b>', 250, 'F')],
    services.databases,
  );
  const runExport = async ({ fileName, writeFile }: FileExport) => {
    await writeFile(fileName, {});
    return Buffer.from(services.files.getBytes(fileName)).toString();
  };
  return { services, comparison, runExport };
}

it('exports a table row for each changed field and each removed element', async () => {
  const { services, comparison, runExport } = await compareFacades();
  const table = createComparisonTable(services.databases.user, comparison);
  const csv = await runExport(createTableExport(services.engine, table, 'csv'));
  expect(csv.trim().split('\r\n')).toEqual([
    'change,models,guid,type,name,storey,propertySet,field,oldValue,oldUnit,newValue,newUnit',
    'Removed,A,Gone,IfcWall,Gone,Level 1,,,,,,',
    `Modified,"A, B",facade,IfcWall,"'=<b>",Level 1,,Name,Facade,,"'=<b>",`,
    `Modified,"A, B",facade,IfcWall,"'=<b>",Level 1,Pset_Common,IsExternal,true,,false,`,
    `Modified,"A, B",facade,IfcWall,"'=<b>",Level 1,Pset_Common,Width,200,mm,250,mm`,
  ]);
});

it('reports old and new values as text, with their units', async () => {
  const { services, comparison, runExport } = await compareFacades();
  const html = await runExport(createComparisonReport(services, comparison));
  const values = [...html.matchAll(/<td data-header="(?:Old|New) value">(.*?)<\/td>/g)];
  expect(values.map(([, text]) => text).join('|')).toBe(
    'Facade|=&lt;b&gt;|true|false|200 mm|250 mm',
  );
});
