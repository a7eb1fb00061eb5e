import { MAX_BOOLEAN_CHAIN_LENGTH } from '../../limits';
import type { IfcRecord } from '../../step/ifcRecord';
import { memoizeByContext, memoizeByRecord, type GeometryContext } from '../geometryContext';
import { packColor, type PackedColor } from './packedColor';
import { indexByReference } from './referenceIndex';

/** Each IfcStyledItem, by the id of the item or face that it styles. */
const getStyledItems = memoizeByContext(({ model }) =>
  indexByReference(model, 'IfcStyledItem', 'Item'),
);

/** The ids of the plain IfcFace records that have a style. Few models have any. */
export const getStyledFaceIds = memoizeByContext((context) => {
  const ids = [...getStyledItems(context).keys()];
  return new Set(ids.filter((id) => context.model.getClass(id)?.name === 'IfcFace'));
});

/** The colour that an IfcStyledItem gives to a representation item or a face. */
export function findItemColor(itemId: number, context: GeometryContext): PackedColor | undefined {
  const styledItem = getStyledItems(context).get(itemId);
  return styledItem && readStyledItemColor(styledItem, context);
}

/** Exporters also put an item's style on the solid that it is cut from, or on its shell. */
export function findSolidColor(item: IfcRecord, context: GeometryContext): PackedColor | undefined {
  let source: IfcRecord | null = item;
  for (let depth = 0; source && depth <= MAX_BOOLEAN_CHAIN_LENGTH; depth++) {
    const color = findItemColor(source.id, context);
    if (color !== undefined) return color;
    source =
      source.getRecord('FirstOperand') ??
      source.getRecord('TreeRootExpression') ??
      source.getRecord('Outer');
  }
  return undefined;
}

export function readStyledItemColor(
  styledItem: IfcRecord,
  context: GeometryContext,
): PackedColor | undefined {
  return findStyleColor(styledItem, readAssignedColor, context);
}

/** The first colour among the `Styles` of `owner`. */
function findStyleColor(
  owner: IfcRecord,
  readColor: (style: IfcRecord, context: GeometryContext) => PackedColor | undefined,
  context: GeometryContext,
): PackedColor | undefined {
  const styles = owner.getRecords('Styles');
  for (let index = 0; index < styles.length; index++) {
    const color = readColor(styles[index], context);
    if (color !== undefined) return color;
  }
  return undefined;
}

/** IFC2X3 wraps styles in an IfcPresentationStyleAssignment, often a new one for each item. */
const readAssignedColor = memoizeByRecord((style, context) =>
  style.isA('IfcPresentationStyleAssignment')
    ? findStyleColor(style, readSurfaceStyleColor, context)
    : readSurfaceStyleColor(style, context),
);

const readSurfaceStyleColor = memoizeByRecord((style): PackedColor | undefined => {
  const shading = style
    .getRecords('Styles')
    .find((element) => element.isA('IfcSurfaceStyleShading'));
  const rgb = shading?.getRecord('SurfaceColour');
  if (!shading || !rgb) return undefined;
  const [red, green, blue] = ['Red', 'Green', 'Blue'].map((name) => rgb.getNumber(name) ?? 0);
  return packColor(red, green, blue, 1 - (shading.getNumber('Transparency') ?? 0));
});
