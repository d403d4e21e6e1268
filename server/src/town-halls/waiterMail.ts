import {formatTownHallName, type Language} from '@hotar/core';

import type {Context} from '../context';
import {renderOfficeConfirmedMail} from '../mail/moderationMails';

export async function sendOfficeConfirmedMail(
  {pool, sendMail}: Context,
  waiterId: string,
): Promise<void> {
  const {rows} = await pool.query<{
    email: string;
    language: Language;
    cityName: string;
    countyCode: string;
  }>(
    `SELECT email, language, cities.name AS "cityName", county_code AS "countyCode"
     FROM town_hall_waiters AS waiters JOIN users ON users.id = user_id JOIN cities USING (siruta)
     WHERE waiters.id = $1 AND notified_at IS NOT NULL`,
    [waiterId],
  );
  if (!rows[0]) {
    return;
  }
  const {email, language, cityName, countyCode} = rows[0];
  await sendMail(
    renderOfficeConfirmedMail({
      to: email,
      language,
      townHallName: formatTownHallName(cityName, countyCode),
    }),
  );
  await pool.query(
    'DELETE FROM town_hall_waiters WHERE id = $1 AND notified_at IS NOT NULL',
    [waiterId],
  );
}
