import type {Context} from '../../src/context';
import {seedAccounts} from './accounts';
import {seedCommunity} from './community';
import {seedItems} from './items';
import {seedTownHalls} from './townHalls';

/** Seeds a database that has no users, and leaves any other as it is. */
export async function seedDatabase(context: Context): Promise<void> {
  const {pool} = context;
  const {rowCount} = await pool.query('SELECT FROM users LIMIT 1');
  if (rowCount === 1) {
    return;
  }
  await seedTownHalls(pool);
  const userIds = await seedAccounts(pool);
  await seedItems(pool, userIds);
  await seedCommunity(context, userIds);
}
