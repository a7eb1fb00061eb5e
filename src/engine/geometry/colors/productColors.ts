import { forEachMaterialDefinition } from '../../model/materials';
import { memoizeByKey } from '../../memoize';
import { mapFirstTarget, RELATIONSHIPS } from '../../model/relationships';
import type { IfcRecord } from '../../step/ifcRecord';
import { memoizeByContext, type GeometryContext } from '../geometryContext';
import { getClassColor, GLASS_COLOR } from './classColors';
import { readStyledItemColor } from './itemColors';
import { isOpaque, type PackedColor } from './packedColor';
import { indexByReference } from './referenceIndex';

const GLASS_NAME = /\b(glass|glas|glazing|verre|vidrio|vetro)\b/i;
const GLASS_INSULATION_NAME = /wool|wol|fib|foam|laine|lana/i;

const getMaterialLookup = memoizeByContext((context) => {
  const { model } = context;
  const appearances = indexByReference(
    model,
    'IfcMaterialDefinitionRepresentation',
    'RepresentedMaterial',
  );
  return {
    definitionIds: mapFirstTarget(model, RELATIONSHIPS.material),
    listColors: memoizeByKey((definitionId: number): PackedColor[] => {
      const colors: (PackedColor | undefined)[] = [];
      const definition = model.getRecord(definitionId);
      if (!definition) return [];
      forEachMaterialDefinition(definition, (record) => {
        if (!record.isA('IfcMaterial')) return;
        colors.push(
          readAppearanceColor(appearances.get(record.id), context) ?? findColorByName(record),
        );
      });
      return colors.filter((color) => color !== undefined);
    }),
  };
});

const getTypeIds = memoizeByContext(({ model }) => mapFirstTarget(model, RELATIONSHIPS.type));

/** The colour for items without a style: the material's, the type's material's, or the class's. */
export function getProductColor(product: IfcRecord, context: GeometryContext): PackedColor {
  const { definitionIds, listColors } = getMaterialLookup(context);
  const classColor = getClassColor(product.ifcClass);
  if (definitionIds.size === 0) return classColor;
  const definitionId =
    definitionIds.get(product.id) ??
    definitionIds.get(getTypeIds(context).get(product.id) ?? product.id);
  if (definitionId === undefined) return classColor;
  const colors = listColors(definitionId);
  // A window in its frame's colour all over would look boarded up.
  return (
    (classColor === GLASS_COLOR ? colors.find((color) => !isOpaque(color)) : colors[0]) ??
    classColor
  );
}

function readAppearanceColor(
  appearance: IfcRecord | undefined,
  context: GeometryContext,
): PackedColor | undefined {
  return appearance
    ?.getRecords('Representations')
    .flatMap((representation) => representation.getRecords('Items'))
    .map((styledItem) => readStyledItemColor(styledItem, context))
    .find((color) => color !== undefined);
}

function findColorByName(material: IfcRecord): PackedColor | undefined {
  const name = material.getString('Name') ?? '';
  return GLASS_NAME.test(name) && !GLASS_INSULATION_NAME.test(name) ? GLASS_COLOR : undefined;
}
