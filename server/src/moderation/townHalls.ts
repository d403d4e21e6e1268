import {createSearchMatcher, foldSearchText, getCountyName} from '@hotar/core';

import {findCity} from '../cities/repository';
import type {Context} from '../context';
import {runInTransaction, type Queryable} from '../database/pool';
import {ApiError} from '../http/errors';
import {createPage, type Page} from '../http/paging';
import {saveTownHallAddress} from '../town-halls/repository';
import {recordAction} from './auditLog';
import type {TownHallEntry} from './schemas';

/** Lists the cities with the most waiting users first. `search` matches the city, county and SIRUTA code. */
export async function listTownHalls(
  database: Queryable,
  search: string,
  offset: number,
): Promise<Page<TownHallEntry>> {
  const {rows} = await database.query<TownHallEntry>(
    `SELECT siruta, name AS "cityName", county_code AS "countyCode", email,
       coalesce(is_confirmed, false) AS "isConfirmed", coalesce(user_count, 0) AS "waitingUserCount"
     FROM cities LEFT JOIN town_halls USING (siruta)
     LEFT JOIN (SELECT siruta, count(*)::int AS user_count FROM town_hall_waiters
                WHERE notified_at IS NULL GROUP BY siruta) AS waiters USING (siruta)
     ORDER BY "waitingUserCount" DESC, name COLLATE "ro-RO-x-icu", siruta`,
  );
  // Romania has about 3,200 cities, few enough to filter with the app's own matcher.
  const matchesSearch = createSearchMatcher(search);
  const matchingRows = rows.filter(({cityName, countyCode, siruta}) =>
    matchesSearch(
      foldSearchText(`${cityName} ${getCountyName(countyCode)} ${siruta}`),
    ),
  );
  return createPage(matchingRows.slice(offset), offset);
}

export function saveTownHall(
  {pool, mailQueue}: Context,
  moderatorId: string,
  address: {siruta: string; email: string; isConfirmed: boolean},
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    const city = await findCity(transaction, address.siruta);
    if (!city) {
      throw new ApiError('city_not_found');
    }
    await saveTownHallAddress(transaction, mailQueue, address);
    await recordAction(transaction, {
      type: address.isConfirmed ? 'confirm_town_hall' : 'edit_town_hall',
      moderatorId,
      targetId: city.siruta,
      targetLabel: `${city.name}: ${address.email}`,
    });
  });
}
