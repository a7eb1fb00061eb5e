import { describe, expect, it } from 'vitest';
import { getSchema } from './getSchema';
import { getSchemaName } from './schemaName';

const ifc4 = getSchema('IFC4');

describe('the schema of a file', () => {
  it.each([
    ['ifc2x3', 'IFC2X3', 'IFC2X3'],
    ['IFC4_ADD2', 'IFC4', 'IFC4'],
    ['IFC4X3_ADD2', 'IFC4X3', 'IFC4X3'],
    ['IFC2X_FINAL', 'OTHER', 'IFC2X3'],
    ['IFC2X4_RC3', 'OTHER', 'IFC4'],
    ['IFC4X2', 'OTHER', 'IFC4X3_RC1'],
    ['IFC4X4', 'OTHER', 'IFC4X3'],
  ])('written %s is named %s and opens as %s', (identifier, expectedName, nearestIdentifier) => {
    expect(getSchemaName(identifier)).toBe(expectedName);
    expect(getSchema(identifier)).toBe(getSchema(nearestIdentifier));
  });

  it('has the classes of IFC4X1 in a release candidate of IFC4X3 only', () => {
    expect(getSchema('IFC4X3_RC1').findClass('IfcDistanceExpression')).not.toBeNull();
    expect(getSchema('IFC4X3').findClass('IfcDistanceExpression')).toBeNull();
  });
});

describe('IFC4', () => {
  it('has three classes of wall', () => {
    expect(ifc4.listSubtypeNames('IFCWALL')).toEqual([
      'IfcWall',
      'IfcWallElementedCase',
      'IfcWallStandardCase',
    ]);
  });

  it('derives the dimensions of an SI unit', () => {
    expect(ifc4.findClass('IfcSIUnit')?.attributes[0]).toMatchObject({
      name: 'Dimensions',
      isDerived: true,
    });
  });

  it('holds a point list as rows of three lengths', () => {
    expect(ifc4.findClass('IfcCartesianPointList3D')?.attributes[0]).toMatchObject({
      typeName: 'IfcLengthMeasure',
      aggregateDepth: 2,
      fixedSize: 3,
    });
  });

  it('gives a wall its openings through an inverse attribute', () => {
    expect(ifc4.findClass('IfcWall')?.listInverseAttributes()).toContainEqual({
      name: 'HasOpenings',
      className: 'IfcRelVoidsElement',
      attributeName: 'RelatingBuildingElement',
    });
  });

  it('bases a positive length on a real number', () => {
    expect(ifc4.findType('IFCPOSITIVELENGTHMEASURE')).toMatchObject({
      underlyingTypeName: 'IfcLengthMeasure',
      baseTypeName: 'REAL',
    });
  });
});
