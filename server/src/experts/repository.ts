import type {CountyCode, ExpertType} from '@hotar/core';
import pg from 'pg';

import {runInTransaction, type Pool, type Queryable} from '../database/pool';
import {ApiError} from '../http/errors';
import {createPage, PAGE_QUERY_LIMIT, type Page} from '../http/paging';
import {recordAction} from '../moderation/auditLog';
import type {Expert} from './schemas';

export interface ExpertFilter {
  type?: ExpertType;
  county?: CountyCode;
  includesInactive: boolean;
  offset?: number;
}

/** The collation of `name` gives the Romanian alphabetical order. */
export async function listExperts(
  database: Queryable,
  {type, county, includesInactive, offset = 0}: ExpertFilter,
): Promise<Page<Expert>> {
  const {rows} = await database.query<Expert>(
    `SELECT id, type, name, county_code AS "countyCode", phone, email, active FROM experts
     WHERE ($1::text IS NULL OR type = $1) AND ($2::text IS NULL OR county_code = $2) AND (active OR $3)
     ORDER BY name, email, id LIMIT $4 OFFSET $5`,
    [type, county, includesInactive, PAGE_QUERY_LIMIT, offset],
  );
  return createPage(rows, offset);
}

function getActionType(wasActive: boolean | undefined, isActive: boolean) {
  if (wasActive === undefined) {
    return 'add_expert';
  }
  return wasActive && !isActive ? 'deactivate_expert' : 'edit_expert';
}

function rethrowAsApiError(error: unknown): never {
  const isDuplicate =
    error instanceof pg.DatabaseError &&
    error.constraint === 'experts_identity';
  throw isDuplicate ? new ApiError('duplicate_expert') : error;
}

/** Adds the expert, or replaces the one with the same ID. */
export function saveExpert(
  pool: Pool,
  moderatorId: string,
  expert: Expert,
): Promise<Expert> {
  const {id, type, name, countyCode, phone, email, active} = expert;
  return runInTransaction(pool, async transaction => {
    const previous = await transaction.query<{active: boolean}>(
      'SELECT active FROM experts WHERE id = $1 FOR UPDATE',
      [id],
    );
    await transaction
      .query(
        `INSERT INTO experts (id, type, name, county_code, phone, email, active)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (id) DO UPDATE SET type = $2, name = $3, county_code = $4, phone = $5, email = $6, active = $7`,
        [id, type, name, countyCode, phone, email, active],
      )
      .catch(rethrowAsApiError);
    await recordAction(transaction, {
      type: getActionType(previous.rows[0]?.active, active),
      moderatorId,
      targetId: id,
      targetLabel: name,
    });
    return expert;
  });
}
