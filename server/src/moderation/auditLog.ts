import {formatParcelId} from '@hotar/core';

import type {Queryable, Transaction} from '../database/pool';
import {formatTimestampColumn} from '../database/sql';
import {createPage, PAGE_QUERY_LIMIT, type Page} from '../http/paging';
import type {ModerationAction} from './schemas';

type NewAction = Pick<
  ModerationAction,
  'type' | 'moderatorId' | 'targetId' | 'targetLabel'
>;

export async function recordAction(
  transaction: Transaction,
  {type, moderatorId, targetId, targetLabel}: NewAction,
): Promise<void> {
  await transaction.query(
    'INSERT INTO moderation_actions (type, moderator_id, target_id, target_label) VALUES ($1, $2, $3, $4)',
    [type, moderatorId, targetId, targetLabel],
  );
}

/** The label is the short ID, so the log keeps no content of a parcel that is later deleted. */
export function recordParcelAction(
  transaction: Transaction,
  moderatorId: string | null,
  type: 'dismiss_report' | 'hide_parcel' | 'restore_parcel',
  itemId: string,
): Promise<void> {
  return recordAction(transaction, {
    type,
    moderatorId,
    targetId: itemId,
    targetLabel: formatParcelId(itemId),
  });
}

/** Lists the newest action first. */
export async function listActions(
  database: Queryable,
  offset: number,
): Promise<Page<ModerationAction>> {
  const {rows} = await database.query<ModerationAction>(
    `SELECT actions.id, type, moderator_id AS "moderatorId", users.email AS "moderatorEmail",
       target_id AS "targetId", target_label AS "targetLabel",
       ${formatTimestampColumn('actions.created_at')} AS "createdAt"
     FROM moderation_actions AS actions LEFT JOIN users ON users.id = moderator_id
     ORDER BY actions.id DESC LIMIT $1 OFFSET $2`,
    [PAGE_QUERY_LIMIT, offset],
  );
  return createPage(rows, offset);
}
