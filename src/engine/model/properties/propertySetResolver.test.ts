import { describe, expect, it } from 'vitest';
import { queryModel } from '../testing/queryModel';
import {
  assignSet,
  assignType,
  createProject,
  createProperty,
  createPropertySet,
  createRelationship,
  createRoot,
} from '../testing/recordLines';

const WALL = createRoot(10, 'IFCWALL', 'Wall');
const SELECT_VALUES =
  'SELECT set_name, name, value, is_from_type FROM properties_of_entity ORDER BY set_name, name';

describe("an element's sets", () => {
  it("merge with its type's property by property, and its own value wins", async () => {
    const rows = await queryModel(
      [
        WALL,
        createRoot(11, 'IFCWALLTYPE', 'Brick wall', '$,(#20)'),
        assignType(11, 10),
        createPropertySet(20, 'Common', 21, 22),
        createProperty(21, 'FireRating', "IFCLABEL('EI30')"),
        createProperty(22, 'Status', "IFCLABEL('New')"),
        createPropertySet(30, 'Common', 31),
        createProperty(31, 'FireRating', "IFCLABEL('EI60')"),
        assignSet(30, 10),
      ],
      SELECT_VALUES,
    );
    expect(rows).toEqual([
      ['Common', 'FireRating', 'EI60', 0],
      ['Common', 'Status', 'New', 1],
    ]);
  });

  it('merge when they have one name', async () => {
    const rows = await queryModel(
      [
        WALL,
        createPropertySet(20, 'Common', 21),
        createProperty(21, 'A', 'IFCINTEGER(1)'),
        createPropertySet(30, 'Common', 31),
        createProperty(31, 'B', 'IFCINTEGER(2)'),
        assignSet(20, 10),
        assignSet(30, 10),
      ],
      'SELECT count(DISTINCT set_id), count(*) FROM properties_of_entity',
    );
    expect(rows).toEqual([[1, 2]]);
  });

  it('can come from one relationship to several sets', async () => {
    const rows = await queryModel(
      [
        WALL,
        createPropertySet(20, 'First', 21),
        createPropertySet(30, 'Second', 21),
        createProperty(21, 'A', 'IFCINTEGER(1)'),
        createRelationship(
          'IFCRELDEFINESBYPROPERTIES',
          '(#10),IFCPROPERTYSETDEFINITIONSET((#20,#30))',
        ),
      ],
      SELECT_VALUES,
    );
    expect(rows).toEqual([
      ['First', 'A', 1, 0],
      ['Second', 'A', 1, 0],
    ]);
  });

  it("include a door's lining, whose properties are attributes", async () => {
    const rows = await queryModel(
      [
        ...createProject(),
        createRoot(10, 'IFCDOOR', 'Door'),
        createRoot(20, 'IFCDOORLININGPROPERTIES', null, '120.,$'),
        assignSet(20, 10),
      ],
      'SELECT set_name, name, value, unit FROM properties_of_entity',
    );
    expect(rows).toEqual([['IfcDoorLiningProperties', 'LiningDepth', 120, 'mm']]);
  });

  it('are stored once when another element has an equal copy', async () => {
    const records = [10, 20].flatMap((id) => [
      createRoot(id, 'IFCWALL', 'Wall'),
      createPropertySet(id + 1, 'Common', id + 2),
      createProperty(id + 2, 'IsExternal', 'IFCBOOLEAN(.T.)'),
      assignSet(id + 1, id),
    ]);
    const rows = await queryModel(
      records,
      "SELECT entity_id, set_id FROM properties_of_entity WHERE folded_name = 'isexternal'",
    );
    expect(rows).toEqual([
      [10, 1],
      [20, 1],
    ]);
  });
});

describe('the hash of the properties of an element', () => {
  async function readHash(lengthPrefix: string, height: string, propertyIds: number[]) {
    const [[hash]] = await queryModel(
      [
        ...createProject(lengthPrefix),
        WALL,
        createPropertySet(20, 'Size', ...propertyIds),
        createProperty(21, 'Height', `IFCLENGTHMEASURE(${height})`),
        createProperty(22, 'Finish', "IFCLABEL('Paint')"),
        assignSet(20, 10),
      ],
      'SELECT properties_hash FROM entities WHERE id = 10',
    );
    return hash;
  }

  it('is the same after a change of units, order and rounding', async () => {
    expect(await readHash('.MILLI.', '2999.9999999998', [22, 21])).toBe(
      await readHash('$', '3.', [21, 22]),
    );
  });

  it('differs when a value changes by one part in a million', async () => {
    expect(await readHash('$', '3.000003', [21, 22])).not.toBe(await readHash('$', '3.', [21, 22]));
  });
});
