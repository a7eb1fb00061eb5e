import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatTable } from './formatTable';
import { parseExpress } from './parseExpress';

const OUTPUT_DIRECTORY = 'src/engine/schema/tables';
const EXPRESS_FILE_NAMES = {
  ifc2x3: 'IFC2X3_TC1.exp',
  ifc4: 'IFC4_ADD2_TC1.exp',
  ifc4x1: 'IFC4X1.exp',
  ifc4x3: 'IFC4X3_ADD2.exp',
};

const expressDirectory = process.argv[2];
if (!expressDirectory) {
  console.error('Usage: npm run generate:schemas -- EXPRESS_DIRECTORY');
  process.exit(2);
}

for (const [tableName, fileName] of Object.entries(EXPRESS_FILE_NAMES)) {
  const schema = parseExpress(readFileSync(join(expressDirectory, fileName), 'utf8'));
  const table = formatTable(schema);
  const source = `// Generated from buildingSMART's ${fileName} by \`npm run generate:schemas\`. Do not edit.
import type { SchemaTable } from '../schemaTable';

export const ${tableName.toUpperCase()}_TABLE: SchemaTable = {
  classes: \`${table.classes}\`,
  types: \`${table.types}\`,
};
`;
  writeFileSync(join(OUTPUT_DIRECTORY, `${tableName}.ts`), source);
  console.log(`${fileName}: ${schema.entities.length} classes, ${schema.types.length} types`);
}
