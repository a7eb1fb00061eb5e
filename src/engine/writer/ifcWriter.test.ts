import { describe, expect, it } from 'vitest';
import { parseModel } from '../step/loadModel';
import { createRandomGuid, formatGuid } from './guid';
import { IfcWriter, type Attributes } from './ifcWriter';

function formatFileWith(className: string, attributes: Attributes) {
  const writer = new IfcWriter(createRandomGuid);
  writer.add(className, attributes);
  return writer.formatFile('test.ifc', new Date(0));
}

describe('the IFC writer', () => {
  it.each([`8' wall'); #1=(`, 'C:\\X2\\new', 'Küche 厨房 🏠', 'two\nlines'])(
    'keeps the text %j',
    (name) => {
      const model = parseModel(
        new TextEncoder().encode(formatFileWith('IfcMaterial', { Name: name })),
      );
      expect(model.getRecord(1)?.getString('Name')).toBe(name);
    },
  );

  it('writes a derived attribute as * and an enumeration between dots', () => {
    expect(formatFileWith('IfcSIUnit', { UnitType: 'LENGTHUNIT', Name: 'METRE' })).toContain(
      '#1=IFCSIUNIT(*,.LENGTHUNIT.,$,.METRE.);',
    );
  });

  it('writes every real with a decimal point', () => {
    expect(formatFileWith('IfcCartesianPoint', { Coordinates: [10, 0.1 + 0.2, -1e-12] })).toContain(
      '((10.,0.3,0.))',
    );
  });

  it('rejects a record that lacks a required attribute', () => {
    expect(() => formatFileWith('IfcMaterial', {})).toThrow('IfcMaterial.Name is required');
  });

  it('formats the largest 128-bit number as the largest GUID', () => {
    expect(formatGuid(new Uint8Array(16).fill(255))).toBe(`3${'$'.repeat(21)}`);
  });
});
