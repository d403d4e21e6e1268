import {randomUUID} from 'node:crypto';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {beforeEach, describe, expect, onTestFinished, test} from 'vitest';

import {importExperts} from '../src/experts/importExperts';
import type {Expert} from '../src/experts/schemas';
import {PAGE_SIZE} from '../src/http/paging';
import {useTestApp} from './support/testApp';
import {createUser, type TestUser} from './support/users';

const app = useTestApp();
let moderator: TestUser;

const NOTARY = {
  type: 'notary',
  name: 'Birou notarial Pecete',
  countyCode: 'CJ',
  phone: '0700 000 101',
  email: 'contact@pecete.example',
  active: true,
};

beforeEach(async () => {
  await app.pool.query('TRUNCATE experts, moderation_actions');
  moderator = await createUser(app, {role: 'moderator'});
});

function saveExpert(
  changes: Partial<typeof NOTARY> = {},
  id: string = randomUUID(),
) {
  return moderator.api.put(`/experts/${id}`).send({...NOTARY, ...changes});
}

async function listExperts(
  query = {},
): Promise<{experts: Expert[]; nextOffset: number | null}> {
  return (await app.anonymous.get('/experts').query(query).expect(200)).body;
}

async function listNames(query = {}): Promise<string[]> {
  return (await listExperts(query)).experts.map(expert => expert.name);
}

async function importLines(...lines: string[]) {
  const directory = await mkdtemp(path.join(tmpdir(), 'hotar-experts-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const filePath = path.join(directory, 'experts.csv');
  await writeFile(filePath, lines.join('\n'));
  return importExperts(app.pool, filePath);
}

describe('GET /experts', () => {
  test('has exactly the fields of an expert', async () => {
    const id = randomUUID();
    await saveExpert({}, id).expect(200);

    expect(await listExperts()).toStrictEqual({
      experts: [{id, ...NOTARY}],
      nextOffset: null,
    });
  });

  test('lists only the active experts of the type and county', async () => {
    await saveExpert();
    await saveExpert({name: 'Inactive', active: false});
    await saveExpert({name: 'Other county', countyCode: 'BV'});
    await saveExpert({name: 'Other type', type: 'lawyer'});

    expect(await listNames({type: 'notary', county: 'CJ'})).toEqual([
      NOTARY.name,
    ]);
  });

  test('sorts by the Romanian alphabet', async () => {
    const expectedNames = [
      'Azur',
      'Ănin',
      'borna',
      'Izvor',
      'Înscris',
      'Suport',
      'Șanț',
      'Turn',
      'Țarina',
      'Zapis',
    ];
    for (const name of expectedNames.toReversed()) {
      await saveExpert({name});
    }

    expect(await listNames()).toEqual(expectedNames);
  });

  test('pages without a gap or a repeat', async () => {
    const expectedNames = Array.from(
      {length: PAGE_SIZE + 1},
      (_, index) => `Birou ${100 + index}`,
    );
    await Promise.all(expectedNames.map(name => saveExpert({name})));

    const firstPage = await listExperts();
    const lastPage = await listExperts({offset: firstPage.nextOffset});

    expect(
      [...firstPage.experts, ...lastPage.experts].map(expert => expert.name),
    ).toEqual(expectedNames);
    expect(lastPage.nextOffset).toBeNull();
  });

  test.each([{type: 'plumber'}, {county: 'XX'}, {offset: -1}, {offset: 0.5}])(
    'refuses %o',
    async query => {
      await app.anonymous.get('/experts').query(query).expect(400);
    },
  );
});

describe('PUT /experts/:id', () => {
  test('a deactivated expert remains in the editor’s list', async () => {
    const {body: expert} = await saveExpert();

    await saveExpert({active: false}, expert.id).expect(200);

    expect(
      (await moderator.api.get('/moderation/experts')).body.experts,
    ).toEqual([{...expert, active: false}]);
  });

  test('records adding, editing and deactivating', async () => {
    const {body: expert} = await saveExpert();
    await saveExpert({phone: '0700 000 102'}, expert.id);
    await saveExpert({active: false}, expert.id);

    expect(
      (await moderator.api.get('/moderation/actions')).body.actions,
    ).toMatchObject(
      ['deactivate_expert', 'edit_expert', 'add_expert'].map(type => ({
        type,
        moderatorId: moderator.id,
      })),
    );
  });

  test.each([
    [{name: ' '}, 'name_required'],
    [{phone: '12'}, 'invalid_phone'],
    [{email: 'contact'}, 'invalid_email'],
    [{}, 'duplicate_expert'],
  ])('refuses %o with %s', async (changes, expectedCode) => {
    await saveExpert();

    expect((await saveExpert(changes)).body.code).toBe(expectedCode);
  });
});

describe('import:experts', () => {
  const HEADER = 'type,name,countyCode,phone,email';
  const ROW =
    'Notary,Birou notarial Pecete,cj,0700 000 101,Contact@pecete.example';

  test('adds active experts, ignoring the case of codes', async () => {
    await importLines(HEADER, ROW);

    expect((await listExperts()).experts).toMatchObject([NOTARY]);
  });

  test('a repeated import updates the phone and adds nothing', async () => {
    await importLines(HEADER, ROW);

    const result = await importLines(HEADER, ROW.replace('101', '202'));

    expect(result).toEqual({addedCount: 0, updatedCount: 1});
    expect((await listExperts()).experts).toMatchObject([
      {phone: '0700 000 202'},
    ]);
  });

  test('a no-break space in a name does not add a second expert', async () => {
    await saveExpert();

    await importLines(HEADER, ROW.replace('Birou ', 'Birou\u00a0'));

    expect(await listNames()).toEqual([NOTARY.name]);
  });

  test('keeps a moderator’s deactivation', async () => {
    await saveExpert({active: false});

    await importLines(HEADER, ROW);

    expect(await listNames()).toEqual([]);
  });

  test('applies the active column', async () => {
    await saveExpert();

    await importLines(`${HEADER},active`, `${ROW},FALSE`);

    expect(await listNames()).toEqual([]);
  });

  test.each([
    [
      'an unknown county',
      'lawyer,Temei,XX,0700 000 102,a@temei.example',
      /Line 3: countyCode "XX"/,
    ],
    [
      'a phone without its leading zero',
      'lawyer,Temei,CJ,700000102,a@temei.example',
      /Line 3: phone "700000102"/,
    ],
    ['a repeated expert', ROW, /Line 3: .* repeat line 2/],
  ])(
    'imports nothing from a file with %s',
    async (_description, invalidRow, expectedMessage) => {
      await expect(importLines(HEADER, ROW, invalidRow)).rejects.toThrow(
        expectedMessage,
      );

      expect(await listNames()).toEqual([]);
    },
  );
});
