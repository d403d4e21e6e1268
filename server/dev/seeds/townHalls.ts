import type {Pool} from '../../src/database/pool';

/** Hărman, Bod and Vama Buzăului, in Brașov County, show "No office address on file". */
const CITY_NAMES_WITHOUT_ADDRESS = ['Hărman', 'Bod', 'Vama Buzăului'];

/** Gives the other cities a confirmed address such as registratura@sanpetru-bv.example. */
export async function seedTownHalls(pool: Pool): Promise<void> {
  await pool.query(
    `INSERT INTO town_halls (siruta, email, is_confirmed)
     SELECT siruta, format('registratura@%s-%s.example',
       regexp_replace(lower(normalize(name, NFD)), '[^a-z0-9]', '', 'g'), lower(county_code)), true
     FROM cities WHERE NOT (county_code = 'BV' AND name = ANY ($1))
     ON CONFLICT DO NOTHING`,
    [CITY_NAMES_WITHOUT_ADDRESS],
  );
}
