import { TREE_TEXT } from '../../constants/text/treeText';
import type { EntityGroup } from '../../database/entity-set/entityGroup';
import type { EntitySet } from '../../database/entity-set/entitySet';
import {
  countEntitySet,
  filterEntitySet,
  listEntityGroups,
  listGroupRows,
  type EntityRow,
} from '../../database/entity-set/entitySetDao';
import type { SqlDatabase } from '../../database/sqlDatabase';
import {
  createChildSet,
  createDescendantSet,
  createStoreySet,
  createUnassignedSet,
  listRootNodes,
  listSpatialChildren,
  type SpatialNode,
} from '../../database/tree/treeDao';
import { getClassIcon } from '../../utils/classIcons';
import { compareByClassLabel, getClassLabel, getPluralClassLabel } from '../../utils/classLabels';
import { formatEntityName } from '../../utils/formatEntityName';
import type { TreeNode } from './treeNode';

interface TreeSource {
  cache: SqlDatabase;
  modelId: string;
  /** The rest of a larger group opens as an element list, which pages. */
  maxGroupRowCount: number;
}

const DEFAULT_MAX_GROUP_ROW_COUNT = 50;
/** Among more siblings than this, only the first starts expanded. */
const MAX_EXPANDED_SIBLING_COUNT = 8;

function createEntityNode(source: TreeSource, entity: EntityRow | SpatialNode): TreeNode {
  return {
    key: String(entity.id),
    title: formatEntityName(entity),
    target: { route: 'ElementDetail', params: { modelId: source.modelId, entityId: entity.id } },
    loadChildren: entity.childCount > 0 ? () => loadChildNodes(source, entity.id) : undefined,
  };
}

/** A storey, or the lowest part of a facility, opens as the list of all its elements. */
async function loadSpatialNode(source: TreeSource, spatialNode: SpatialNode): Promise<TreeNode> {
  const { id, className, elevation, spatialChildCount } = spatialNode;
  const node = {
    ...createEntityNode(source, spatialNode),
    subtitle: getClassLabel(className),
    icon: getClassIcon(className),
  };
  const isStorey = className === 'IfcBuildingStorey';
  if (!isStorey && (spatialChildCount > 0 || className === 'IfcProject')) {
    return { ...node, isInitiallyExpanded: true };
  }
  const storey = isStorey ? { id, elevation } : undefined;
  const entitySet = (isStorey ? createStoreySet : createDescendantSet)(source.modelId, id);
  return {
    ...node,
    storey,
    elementCount: await countEntitySet(source.cache, entitySet),
    target: {
      route: 'ElementList',
      params: { title: node.title, entitySet, storeyId: storey?.id },
    },
  };
}

async function loadSpatialNodes(source: TreeSource, siblings: SpatialNode[]): Promise<TreeNode[]> {
  const nodes = await Promise.all(siblings.map((sibling) => loadSpatialNode(source, sibling)));
  if (nodes.length <= MAX_EXPANDED_SIBLING_COUNT) return nodes;
  return nodes.map((node, index) => (index === 0 ? node : { ...node, isInitiallyExpanded: false }));
}

function createGroupNode(source: TreeSource, parentSet: EntitySet, group: EntityGroup): TreeNode {
  const { className, entityCount } = group;
  const title = getPluralClassLabel(className);
  const showAllNode: TreeNode = {
    key: 'all',
    title: TREE_TEXT.showAll(entityCount),
    icon: 'dots-horizontal',
    target: {
      route: 'ElementList',
      params: { title, entitySet: filterEntitySet(parentSet, '', className) },
    },
  };
  return {
    key: className,
    title,
    subtitle: className,
    icon: getClassIcon(className),
    elementCount: entityCount,
    loadChildren: async () => {
      const { cache, modelId, maxGroupRowCount } = source;
      const rows = await listGroupRows(cache, modelId, [group], 0, maxGroupRowCount);
      const nodes = rows.map((row) => createEntityNode(source, row));
      return entityCount > rows.length ? [...nodes, showAllNode] : nodes;
    },
  };
}

async function loadGroupNodes(source: TreeSource, entitySet: EntitySet): Promise<TreeNode[]> {
  const groups = await listEntityGroups(source.cache, entitySet);
  return groups.sort(compareByClassLabel).map((group) => createGroupNode(source, entitySet, group));
}

async function loadChildNodes(source: TreeSource, parentId: number): Promise<TreeNode[]> {
  const { cache, modelId } = source;
  const spatialNodes = await loadSpatialNodes(
    source,
    await listSpatialChildren(cache, modelId, parentId),
  );
  const groupNodes = await loadGroupNodes(source, createChildSet(modelId, parentId));
  const isOnlyChild = spatialNodes.length === 0 && groupNodes.length === 1;
  return [
    ...spatialNodes,
    ...groupNodes.map((node) => ({ ...node, isInitiallyExpanded: isOnlyChild })),
  ];
}

export async function loadRootNodes(
  cache: SqlDatabase,
  modelId: string,
  maxGroupRowCount = DEFAULT_MAX_GROUP_ROW_COUNT,
): Promise<TreeNode[]> {
  const source = { cache, modelId, maxGroupRowCount };
  const nodes = await loadSpatialNodes(source, await listRootNodes(cache, modelId));
  const entitySet = createUnassignedSet(modelId);
  const elementCount = await countEntitySet(cache, entitySet);
  if (elementCount === 0) return nodes;
  const unassignedNode: TreeNode = {
    key: 'unassigned',
    title: TREE_TEXT.unassigned,
    subtitle: TREE_TEXT.unassignedHint,
    icon: 'help-rhombus-outline',
    elementCount,
    target: { route: 'ElementList', params: { title: TREE_TEXT.unassigned, entitySet } },
    loadChildren: () => loadGroupNodes(source, entitySet),
  };
  return [...nodes, unassignedNode];
}
