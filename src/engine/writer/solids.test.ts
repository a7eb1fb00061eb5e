import { expect, it } from 'vitest';
import { getSignedArea } from '../signedArea';
import { parseModel } from '../step/loadModel';
import { createRandomGuid } from './guid';
import { IfcWriter } from './ifcWriter';
import { createRectangle } from './planGeometry';
import { addPrism } from './solids';

it('writes a frame counter-clockwise and its void clockwise', () => {
  const writer = new IfcWriter(createRandomGuid);
  const holes = [createRectangle([1, 1], [2, 2])];
  addPrism(writer, { outline: createRectangle([0, 0], [3, 3]), holes, depth: 1 });
  const model = parseModel(new TextEncoder().encode(writer.formatFile('frame.ifc', new Date(0))));

  const signedAreas = model
    .listRecords('IfcPolyline')
    .map((polyline) =>
      getSignedArea(
        polyline.getRecords('Points').flatMap((point) => point.getNumbers('Coordinates')),
      ),
    );
  expect(signedAreas).toEqual([9, -1]);
});
