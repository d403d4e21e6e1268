import {hashPassword} from '../../src/auth/passwords';
import {queryOne, type Queryable} from '../../src/database/pool';
import testLogins from '../testLogins.json';

export type SeededUserIds = Record<keyof typeof testLogins.emails, string>;

export async function seedAccounts(
  database: Queryable,
): Promise<SeededUserIds> {
  const passwordHash = await hashPassword(testLogins.password);

  async function insertAccount(
    login: keyof SeededUserIds,
    displayName: string,
  ): Promise<string> {
    const {id} = await queryOne<{id: string}>(
      database,
      `INSERT INTO users (email, password_hash, display_name, role, email_confirmed_at, is_holder_verified)
       VALUES ($1, $2, $3, $4, now(), true) RETURNING id`,
      [
        testLogins.emails[login],
        passwordHash,
        displayName,
        login === 'moderator' ? 'moderator' : 'user',
      ],
    );
    return id;
  }

  return {
    owner: await insertAccount('owner', 'Proprietar de test'),
    neighbor1: await insertAccount('neighbor1', 'Vecin de test 1'),
    neighbor2: await insertAccount('neighbor2', 'Vecin de test 2'),
    neighbor3: await insertAccount('neighbor3', 'Vecin de test 3'),
    moderator: await insertAccount('moderator', 'Moderator de test'),
  };
}
