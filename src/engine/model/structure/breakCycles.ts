/** Deletes the link that closes each cycle in `parentIds`, and returns the ids that lost one. */
export function breakCycles(parentIds: Map<number, number>): number[] {
  const startIdByVisitedId = new Map<number, number>();
  const detachedIds: number[] = [];
  parentIds.forEach((startParentId, startId) => {
    // The chain of a visited parent is known to end.
    if (startIdByVisitedId.has(startParentId)) return;
    let id: number | undefined = startId;
    while (id !== undefined && !startIdByVisitedId.has(id)) {
      startIdByVisitedId.set(id, startId);
      const parentId = parentIds.get(id);
      if (parentId !== undefined && startIdByVisitedId.get(parentId) === startId) {
        parentIds.delete(id);
        detachedIds.push(id);
      }
      id = parentId;
    }
  });
  return detachedIds;
}
