import { memoizeByContext, type GeometryContext } from '../geometryContext';
import { packColor, type PackedColor } from './packedColor';
import { indexByReference } from './referenceIndex';

const getColorMaps = memoizeByContext(({ model }) =>
  indexByReference(model, 'IfcIndexedColourMap', 'MappedTo'),
);

/** The colours that an IfcIndexedColourMap gives to the faces of a tessellated face set. */
export function findFaceColors(
  faceSetId: number,
  context: GeometryContext,
): (PackedColor | undefined)[] | null {
  const colorMap = getColorMaps(context).get(faceSetId);
  if (!colorMap) return null;
  const opacity = colorMap.getNumber('Opacity') ?? 1;
  const components = colorMap.getRecord('Colours')?.getNumbers('ColourList') ?? [];
  const palette: PackedColor[] = [];
  for (let offset = 0; offset + 2 < components.length; offset += 3) {
    palette.push(
      packColor(components[offset], components[offset + 1], components[offset + 2], opacity),
    );
  }
  return colorMap.getNumbers('ColourIndex').map((colorNumber) => palette[colorNumber - 1]);
}
