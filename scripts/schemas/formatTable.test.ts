import { describe, expect, it } from 'vitest';
import { formatTable } from './formatTable';
import { parseExpress } from './parseExpress';

const table = formatTable(
  parseExpress(`
    (* ENTITY Ignored; END_ENTITY; *)
    TYPE Label = STRING(255); END_TYPE;
    TYPE Side = ENUMERATION OF (LEFT, RIGHT); END_TYPE;
    TYPE Part = SELECT (Panel, Label); END_TYPE;
    ENTITY Panel
     SUBTYPE OF (Element);
      Corners : LIST [1:?] OF UNIQUE LIST [3:3] OF REAL;
      Mark : OPTIONAL Label;
     DERIVE
      SELF\\Element.Size : INTEGER := 2;
     INVERSE
      Joints : SET [0:?] OF Joint FOR Panels;
     UNIQUE
      UR1 : Mark;
     WHERE
      WR1 : EXISTS(Mark);
    END_ENTITY;`),
);

describe('a schema table', () => {
  it("holds a class's attributes, overrides and inverses, and none of its rules", () => {
    expect(table.classes).toBe(
      'Panel|Element|Corners:REAL[][3] Mark:Label?|Size|Joints:Joint:Panels',
    );
  });

  it('holds defined types, enumerations and selects, sorted by name', () => {
    expect(table.types.split('\n')).toEqual([
      'Label|defined|STRING',
      'Part|select|Panel Label',
      'Side|enum|LEFT RIGHT',
    ]);
  });
});
