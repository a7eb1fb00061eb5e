import { COMMON_TEXT } from '../../constants/text/commonText';
import { ELEMENT_DETAIL_TEXT as TEXT } from '../../constants/text/elementDetailText';
import type { ElementDetail, EntityProperty } from '../../database/element-detail/elementDetail';
import type { EntityRow } from '../../database/entity-set/entitySetDao';
import { formatEntityName } from '../../utils/formatEntityName';
import {
  formatModelLength,
  formatPropertyValue,
  type UnitDisplay,
} from '../../utils/formatMeasure';
import type { DetailLine, DetailSection } from './detailSection';

const SET_KINDS = {
  property: {
    icon: 'format-list-bulleted',
    subtitle: TEXT.propertySet,
    emptyTitle: TEXT.propertySets,
    emptyMessage: TEXT.noPropertySets,
  },
  quantity: {
    icon: 'ruler-square',
    subtitle: TEXT.quantities,
    emptyTitle: TEXT.quantities,
    emptyMessage: TEXT.noQuantities,
  },
} as const;

function buildIdentitySection(detail: ElementDetail): DetailSection {
  const { id, typeId } = detail;
  const lines: DetailLine[] = [
    { label: TEXT.guid, value: detail.guid || COMMON_TEXT.noValue },
    { label: TEXT.name, value: detail.name || COMMON_TEXT.noValue },
    { label: TEXT.longName, value: detail.longName ?? '' },
    { label: TEXT.className, value: detail.className },
    { label: TEXT.predefinedType, value: detail.predefinedType ?? '' },
    { label: TEXT.tag, value: detail.tag ?? '' },
    { label: TEXT.description, value: detail.description ?? '' },
  ].filter(({ value }) => value !== '');
  if (typeId !== null) {
    lines.push({
      label: TEXT.type,
      value: detail.typeName || `#${typeId}`,
      link: { kind: 'record', recordId: typeId },
    });
  }
  lines.push({ label: TEXT.record, value: `#${id}`, link: { kind: 'record', recordId: id } });
  return { key: 'identity', title: TEXT.identity, icon: 'tag-outline', data: lines };
}

function createEntityLine(label: string, entity: EntityRow): DetailLine {
  return { label, value: formatEntityName(entity), link: { kind: 'entity', entityId: entity.id } };
}

function buildLocationSection(detail: ElementDetail, units: UnitDisplay): DetailSection {
  const { storey, parent, elevation, childCount } = detail;
  const lines: DetailLine[] = [];
  if (storey) lines.push(createEntityLine(TEXT.storey, storey));
  if (detail.isUnassigned) lines.push({ label: TEXT.storey, value: TEXT.unassigned });
  if (parent && parent !== storey) lines.push(createEntityLine(TEXT.parent, parent));
  if (elevation !== null) {
    lines.push({ label: TEXT.elevation, value: formatModelLength(elevation, units) });
  }
  if (childCount > 0) {
    const isWhole = detail.isElement && !detail.isSpatial;
    lines.push({
      label: isWhole ? TEXT.parts : TEXT.contents,
      value: isWhole ? TEXT.partCount(childCount) : TEXT.contentCount(childCount),
      link: { kind: 'parts', parentId: detail.id, title: formatEntityName(detail) },
    });
  }
  return { key: 'location', title: TEXT.location, icon: 'file-tree-outline', data: lines };
}

function buildSetSections(
  properties: EntityProperty[],
  kind: EntityProperty['setKind'],
  { isMetric }: UnitDisplay,
): DetailSection[] {
  const { icon, subtitle, emptyTitle, emptyMessage } = SET_KINDS[kind];
  const linesBySetName = new Map<string, DetailLine[]>();
  for (const property of properties.filter(({ setKind }) => setKind === kind)) {
    const lines = linesBySetName.get(property.setName) ?? [];
    lines.push({
      label: property.name,
      value: formatPropertyValue(property, isMetric),
      isFromType: property.isFromType === 1,
    });
    linesBySetName.set(property.setName, lines);
  }
  if (linesBySetName.size === 0)
    return [{ key: kind, title: emptyTitle, icon, data: [], emptyMessage }];
  return [...linesBySetName].map(([setName, lines]) => ({
    key: `${kind}:${setName}`,
    title: setName || TEXT.unnamedSet,
    subtitle,
    icon,
    data: lines,
  }));
}

function buildMaterialSection({ materials }: ElementDetail, units: UnitDisplay): DetailSection {
  return {
    key: 'materials',
    title: TEXT.materials,
    icon: 'texture-box',
    emptyMessage: TEXT.noMaterials,
    data: materials.map(({ name, thickness, isFromType }) => ({
      label: thickness === null ? TEXT.material : TEXT.layer(formatModelLength(thickness, units)),
      value: name,
      isFromType: isFromType === 1,
    })),
  };
}

function buildClassificationSection({ classifications }: ElementDetail): DetailSection {
  return {
    key: 'classification',
    title: TEXT.classification,
    icon: 'bookmark-outline',
    emptyMessage: TEXT.noClassification,
    data: classifications.map(({ system, code, name, isFromType }) => ({
      label: system || TEXT.classification,
      value: [code, name].filter(Boolean).join(' · ') || COMMON_TEXT.noValue,
      isFromType: isFromType === 1,
    })),
  };
}

export function buildDetailSections(detail: ElementDetail, units: UnitDisplay): DetailSection[] {
  const sections = [
    buildIdentitySection(detail),
    buildLocationSection(detail, units),
    ...buildSetSections(detail.properties, 'property', units),
    ...buildSetSections(detail.properties, 'quantity', units),
    buildMaterialSection(detail, units),
    buildClassificationSection(detail),
  ];
  // That an element has no material is a finding. That a storey has none is not.
  return sections.filter(
    ({ data, emptyMessage }) => data.length > 0 || (detail.isElement && emptyMessage),
  );
}
