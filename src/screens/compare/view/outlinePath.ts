import type { Ancestor } from '../../../database/compare/counterpartDao';

/** The `OutlineRow.path` of the last of `ancestors`. An element's row lies in its class's group. */
export function getOutlinePath(ancestors: Ancestor[]): string {
  const keys = ancestors.flatMap(({ id, groupClass, isSpatialNode }) =>
    isSpatialNode ? [id] : [groupClass, id],
  );
  // Unassigned lists wholes and their parts alike.
  const isUnassigned = !ancestors[0]?.isSpatialNode;
  return ['', ...(isUnassigned ? ['unassigned', ...keys.slice(-2)] : keys)].join('/');
}
