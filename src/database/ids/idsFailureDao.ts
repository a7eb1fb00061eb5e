import type { Finding } from '../../engine/ids/idsResult';
import { joinConditions } from '../entities/entitiesDao';
import {
  createEntitySetOfJsonIds,
  type EntitySet,
  type SqlCondition,
} from '../entity-set/entitySet';
import { createTextCondition } from '../entity-set/textCondition';
import { createSqlRowSource, type RowSource } from '../export/rowSource';
import type { SqlDatabase } from '../sqlDatabase';
import type { IdsRun } from './idsRunDao';

export interface IdsFailure {
  /** The STEP record number. */
  id: number;
  sortRank: number;
  className: string;
  /** False for a record with no Element Detail, such as a type or a material. */
  hasDetail: boolean;
  guid: string | null;
  name: string | null;
  longName: string | null;
  storeyName: string | null;
  findings: Finding[];
}

export interface FailureFilter {
  /** Undefined takes every specification. */
  specificationIndex?: number;
  requirementIndex?: number;
  /** Matches a name, LongName, storey or GUID. */
  searchText?: string;
}

type FailureRow = Omit<IdsFailure, 'hasDetail' | 'findings'> & {
  hasDetail: number;
  findings: string;
};

const FINDINGS_OF_FAILURE = `ids_findings finding
  WHERE finding.run_id = failure.run_id AND finding.finding_list_id = failure.finding_list_id`;

function createFromClause(runId: string, filter: FailureFilter): SqlCondition {
  const { specificationIndex, requirementIndex, searchText } = filter;
  const conditions: SqlCondition[] = [{ sql: 'failure.run_id = ?', params: [runId] }];
  if (specificationIndex !== undefined) {
    conditions.push({ sql: 'specification_index = ?', params: [specificationIndex] });
  }
  if (requirementIndex !== undefined) {
    conditions.push({
      sql: `EXISTS (SELECT 1 FROM ${FINDINGS_OF_FAILURE} AND requirement_index = ?)`,
      params: [requirementIndex],
    });
  }
  if (searchText) conditions.push(createTextCondition(searchText));
  const { sql, params } = joinConditions('AND', conditions);
  return {
    sql: `FROM ids_failures failure CROSS JOIN ids_elements USING (run_id, entity_id) WHERE ${sql}`,
    params,
  };
}

/** A page of one specification's failures in natural name order, from `firstSortRank` on. */
export async function listIdsFailures(
  user: SqlDatabase,
  runId: string,
  filter: FailureFilter & { specificationIndex: number },
  { firstSortRank, limit }: { firstSortRank: number; limit: number },
): Promise<IdsFailure[]> {
  const { sql, params } = createFromClause(runId, filter);
  const rows = await user.getAllAsync<FailureRow>(
    `SELECT entity_id AS id, sort_rank AS sortRank, class_name AS className,
       has_detail AS hasDetail, guid, name, long_name AS longName, storey_name AS storeyName,
       (SELECT json_group_array(json_object('requirementIndex', requirement_index, 'found', found))
        FROM ${FINDINGS_OF_FAILURE}) AS findings
     ${sql} AND sort_rank >= ? ORDER BY sort_rank LIMIT ?`,
    [...params, firstSortRank, limit],
  );
  return rows.map((row) => ({
    ...row,
    hasDetail: row.hasDetail === 1,
    findings: JSON.parse(row.findings) as Finding[],
  }));
}

/** The ids cross from the user database to the cache as JSON text that only SQLite reads. */
export async function createFailureSet(
  user: SqlDatabase,
  run: IdsRun,
  filter: FailureFilter,
): Promise<EntitySet> {
  const { sql, params } = createFromClause(run.id, filter);
  const [{ idsJson }] = await user.getAllAsync<{ idsJson: string }>(
    `SELECT json_group_array(DISTINCT entity_id) AS idsJson ${sql} AND has_detail`,
    params,
  );
  return createEntitySetOfJsonIds(run.modelId, idsJson);
}

/**
 * A row for each requirement that an element fails: specification, requirement, found, GUID, class,
 * name, storey and record number.
 */
export function createFailureRowSource(user: SqlDatabase, run: IdsRun): RowSource {
  const pendingGroups = run.specifications.flatMap(({ name, requirements }, specificationIndex) =>
    requirements
      .map((requirement, requirementIndex) => ({
        ...requirement,
        name,
        specificationIndex,
        requirementIndex,
      }))
      .filter(({ failedCount }) => failedCount > 0),
  );
  let groupSource: RowSource | undefined;

  async function readNextPage(): Promise<string | null> {
    const page = await groupSource?.readNextPage();
    if (page) return page;
    const group = pendingGroups.shift();
    if (!group) return null;
    const { name, expected, specificationIndex, requirementIndex } = group;
    const ofRequirement = createFromClause(run.id, { specificationIndex, requirementIndex });
    const ofSpecification = createFromClause(run.id, { specificationIndex });
    groupSource = await createSqlRowSource(user, {
      idQuery: `SELECT sort_rank AS id ${ofRequirement.sql} ORDER BY sort_rank`,
      idParams: ofRequirement.params,
      rowQuery: `SELECT json_array(?, ?,
          (SELECT found FROM ${FINDINGS_OF_FAILURE} AND requirement_index = ?),
          guid, class_name, name, storey_name, entity_id)
        ${ofSpecification.sql} AND sort_rank = row_key.value`,
      rowParams: [name, expected, requirementIndex, ...ofSpecification.params],
    });
    return readNextPage();
  }

  const rowCount = pendingGroups.reduce((total, { failedCount }) => total + failedCount, 0);
  return { rowCount, readNextPage };
}
