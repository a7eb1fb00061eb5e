import { describe, expect, it } from 'vitest';
import { expectPoint } from '../curves/testing/assertions';
import { ShapeFile } from '../curves/testing/shapeFile';
import { getColumn, type Transform } from '../forms/transform';
import { resolveObjectPlacement } from '../placement/objectPlacement';

/** Places an element where two axes of a grid at (100, 0, 0) cross. */
function placeOnGrid(file: ShapeFile, curves: string[], offsets: number[]): Transform {
  const axes = curves.map((curve) => file.add('IfcGridAxis', null, curve, true));
  const gridPlacement = file.add('IfcLocalPlacement', null, file.addPlacement([100, 0, 0]));
  file.add('IfcGrid', null, null, null, null, null, gridPlacement, null, [axes[0]], [axes[1]]);
  const placement = file.add(
    'IfcGridPlacement',
    file.add('IfcVirtualGridIntersection', axes, offsets),
    null,
  );
  return file.readRecord(placement, resolveObjectPlacement);
}

describe('a column placed on a grid', () => {
  it('is offset to the left of each axis, and upward', () => {
    const file = new ShapeFile({ schema: 'IFC4' });
    const curves = [file.addPolyline([0, 5], [10, 5]), file.addPolyline([3, 0], [3, 2])];
    expectPoint(getColumn(placeOnGrid(file, curves, [1, 2, 3]), 3), [101, 6, 3]);
  });

  it('faces along the arc of a radial grid', () => {
    const file = new ShapeFile({ schema: 'IFC4' });
    const transform = placeOnGrid(
      file,
      [file.addCircle(5), file.addPolyline([0, 0], [6, 8])],
      [0, 0],
    );
    expectPoint(getColumn(transform, 3), [103, 4, 0]);
    expectPoint(getColumn(transform, 0), [-0.8, 0.6, 0]);
  });

  it('gives a reason when the axes are parallel', () => {
    const file = new ShapeFile({ schema: 'IFC4' });
    const curves = [file.addLine([0, 0]), file.addLine([0, 1])];
    expect(() => placeOnGrid(file, curves, [0, 0])).toThrow('do not cross');
  });
});
