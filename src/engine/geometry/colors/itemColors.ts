import type { IfcRecord } from '../../step/ifcRecord';
import { memoizeByContext, memoizeByRecord, type GeometryContext } from '../geometryContext';
import { packColor, type PackedColor } from './packedColor';
import { indexByReference } from './referenceIndex';

/** Each IfcStyledItem, by the id of the item or face that it styles. */
export const getStyledItems = memoizeByContext(({ model }) =>
  indexByReference(model, 'IfcStyledItem', 'Item'),
);

/** The colour that an IfcStyledItem gives to a representation item or a face. */
export function findItemColor(itemId: number, context: GeometryContext): PackedColor | undefined {
  const styledItem = getStyledItems(context).get(itemId);
  return styledItem && readStyledItemColor(styledItem, context);
}

export function readStyledItemColor(
  styledItem: IfcRecord,
  context: GeometryContext,
): PackedColor | undefined {
  for (const style of styledItem.getRecords('Styles')) {
    const color = readStyleColor(style, context);
    if (color !== undefined) return color;
  }
  return undefined;
}

/** IFC2X3 wraps each style in an IfcPresentationStyleAssignment. */
const readStyleColor = memoizeByRecord((style): PackedColor | undefined => {
  const styles = style.isA('IfcPresentationStyleAssignment') ? style.getRecords('Styles') : [style];
  const shading = styles
    .flatMap((surfaceStyle) => surfaceStyle.getRecords('Styles'))
    .find((element) => element.isA('IfcSurfaceStyleShading'));
  const rgb = shading?.getRecord('SurfaceColour');
  if (!shading || !rgb) return undefined;
  const [red, green, blue] = ['Red', 'Green', 'Blue'].map((name) => rgb.getNumber(name) ?? 0);
  return packColor(red, green, blue, 1 - (shading.getNumber('Transparency') ?? 0));
});
