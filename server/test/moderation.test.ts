import {randomUUID} from 'node:crypto';
import {formatParcelId} from '@hotar/core';
import {beforeEach, describe, expect, test} from 'vitest';

import type {ModerationAction, ModerationCase} from '../src/moderation/schemas';
import {
  createPublicParcel,
  createReports,
  isOnPublicMap,
  sendReport,
} from './support/community';
import {pullPage, updateItem} from './support/items';
import {useTestApp} from './support/testApp';
import {createUser, type TestUser} from './support/users';

const app = useTestApp();
let moderator: TestUser;

beforeEach(async () => {
  await app.pool.query('TRUNCATE items, moderation_actions CASCADE');
  moderator = await createUser(app, {role: 'moderator'});
});

async function listCases(
  listName: 'reports' | 'hidden-parcels',
): Promise<ModerationCase[]> {
  return (await moderator.api.get(`/moderation/${listName}`).expect(200)).body
    .cases;
}

async function listActions(): Promise<ModerationAction[]> {
  return (await moderator.api.get('/moderation/actions').expect(200)).body
    .actions;
}

function decideReport(reportId: string, decision: 'dismiss' | 'hide') {
  return moderator.api.post(`/moderation/reports/${reportId}/${decision}`);
}

function restoreParcel(itemId: string) {
  return moderator.api.post(`/moderation/parcels/${itemId}/restore`);
}

async function createReportedParcel(reportCount: number) {
  const {owner, item} = await createPublicParcel(app, {
    ownerNames: 'Family of the owner',
    note: 'A private note',
  });
  const reports = await createReports(app, item.id, reportCount);
  return {owner, item, reports, reportId: reports[0]!.id};
}

describe('the list of open reports', () => {
  test('has the public fields and the reports, without owner or reporters', async () => {
    const {item, reports} = await createReportedParcel(2);
    const {id, name, landUse, areaM2} = item;

    expect(await listCases('reports')).toStrictEqual([
      {
        itemId: id,
        parcel: {
          id,
          name,
          landUse,
          areaM2,
          vertices: item.vertices.map(({lat, lon}) => ({lat, lon})),
        },
        hiddenReason: null,
        hiddenAt: null,
        hidingReasons: [],
        reports,
      },
    ]);
  });

  test('puts an automatically hidden parcel before older reports', async () => {
    const oldest = await createReportedParcel(1);
    const newer = await createReportedParcel(2);
    const hidden = await createReportedParcel(3);

    expect((await listCases('reports')).map(({itemId}) => itemId)).toEqual([
      hidden.item.id,
      oldest.item.id,
      newer.item.id,
    ]);
  });

  test('has no content of a parcel that has become private', async () => {
    const {owner, item} = await createReportedParcel(3);

    await updateItem(owner, item, {visibility: 'private'});

    const response = await moderator.api.get(`/moderation/parcels/${item.id}`);
    expect(response.body.moderationCase).toMatchObject({parcel: null});
    expect(await listCases('reports')).toMatchObject([{parcel: null}]);
    expect(await listCases('hidden-parcels')).toMatchObject([{parcel: null}]);
  });

  test('loses a parcel that its owner deletes', async () => {
    const {owner, item} = await createReportedParcel(3);

    await owner.api.delete(`/items/${item.id}`).expect(200);

    expect(await listCases('reports')).toEqual([]);
  });
});

test('a parcel without reports is not a case', async () => {
  const {item} = await createPublicParcel(app, {visibility: 'private'});

  const response = await moderator.api.get(`/moderation/parcels/${item.id}`);

  expect(response.body).toEqual({moderationCase: null});
});

describe('dismissing a report', () => {
  test('closes that report only', async () => {
    const {reports, reportId} = await createReportedParcel(2);

    await decideReport(reportId, 'dismiss').expect(204);

    expect(await listCases('reports')).toMatchObject([
      {reports: reports.slice(1)},
    ]);
  });

  test('shows an automatically hidden parcel again', async () => {
    const {item, reportId} = await createReportedParcel(3);

    await decideReport(reportId, 'dismiss').expect(204);

    expect(await isOnPublicMap(app, item)).toBe(true);
    expect(await listCases('hidden-parcels')).toEqual([]);
  });

  test('does not let its author report the parcel again', async () => {
    const {item} = await createPublicParcel(app);
    const reporter = await createUser(app);
    const {body: report} = await sendReport(reporter, item.id);
    await decideReport(report.id, 'dismiss').expect(204);

    await sendReport(reporter, item.id).expect(409);
  });

  test('is recorded once when it is repeated', async () => {
    const {reportId} = await createReportedParcel(1);

    await Promise.all(
      [1, 2].map(() => decideReport(reportId, 'dismiss').expect(204)),
    );

    expect(await listActions()).toHaveLength(1);
  });

  test('is refused after the parcel was hidden for it', async () => {
    const {reportId} = await createReportedParcel(1);
    await decideReport(reportId, 'hide').expect(204);

    expect((await decideReport(reportId, 'dismiss')).body.code).toBe(
      'report_closed',
    );
  });

  test('answers 404 for an unknown report', async () => {
    await decideReport(randomUUID(), 'dismiss').expect(404);
  });
});

describe('hiding a parcel', () => {
  test('takes it off the map and closes all its reports', async () => {
    const {item, reportId} = await createReportedParcel(2);

    await decideReport(reportId, 'hide').expect(204);

    expect(await isOnPublicMap(app, item)).toBe(false);
    expect(await listCases('reports')).toEqual([]);
    expect(await listCases('hidden-parcels')).toMatchObject([
      {
        itemId: item.id,
        hiddenReason: 'moderator',
        hidingReasons: ['wrong_location'],
      },
    ]);
  });

  test('tells the owner that a moderator decided', async () => {
    const {owner, reportId} = await createReportedParcel(3);

    await decideReport(reportId, 'hide').expect(204);

    expect((await pullPage(owner)).items).toMatchObject([
      {hiddenReason: 'moderator'},
    ]);
  });
});

describe('restoring a parcel', () => {
  test('puts it back on the map', async () => {
    const {item, reportId} = await createReportedParcel(1);
    await decideReport(reportId, 'hide').expect(204);

    await restoreParcel(item.id).expect(204);

    expect(await isOnPublicMap(app, item)).toBe(true);
  });

  test('restarts the count of reports', async () => {
    const {item} = await createReportedParcel(3);
    await restoreParcel(item.id).expect(204);

    await createReports(app, item.id, 2);

    expect(await isOnPublicMap(app, item)).toBe(true);
  });

  test('does not publish a parcel that has become private', async () => {
    const {owner, item} = await createReportedParcel(3);
    await updateItem(owner, item, {visibility: 'private'});

    await restoreParcel(item.id).expect(204);

    expect(await isOnPublicMap(app, item)).toBe(false);
  });

  test('stays possible after the reporters delete their accounts', async () => {
    const {item} = await createReportedParcel(3);

    await app.pool.query(
      'DELETE FROM users WHERE id IN (SELECT reporter_id FROM reports)',
    );

    expect(await listCases('hidden-parcels')).toMatchObject([
      {itemId: item.id, reports: [], hidingReasons: ['wrong_location']},
    ]);
  });

  test('is refused for a parcel that is not hidden', async () => {
    const {item} = await createReportedParcel(1);

    expect((await restoreParcel(item.id)).body.code).toBe('parcel_not_hidden');
  });
});

test('the audit log has who and when for each action, newest first', async () => {
  const {item, reportId} = await createReportedParcel(3);
  await decideReport(reportId, 'hide');
  await restoreParcel(item.id);
  const entry = {
    targetId: item.id,
    targetLabel: formatParcelId(item.id),
    createdAt: expect.stringMatching(/^\d{4}-.+Z$/),
  };

  expect(await listActions()).toMatchObject([
    {...entry, type: 'restore_parcel', moderatorEmail: moderator.email},
    {...entry, type: 'hide_parcel', moderatorEmail: moderator.email},
    {...entry, type: 'hide_parcel', moderatorId: null},
  ]);
});

test('an owner cannot dismiss the reports on their parcel', async () => {
  const {owner, reportId} = await createReportedParcel(3);

  await owner.api.post(`/moderation/reports/${reportId}/dismiss`).expect(403);
});
