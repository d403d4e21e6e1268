import {emailSchema} from '@hotar/core';
import {z} from 'zod';

import {listCities} from '../cities/repository';
import {sirutaSchema} from '../cities/schemas';
import {OperatorError} from '../command';
import {
  createImportError,
  readImportFile,
  type ImportProblem,
  type ImportRow,
} from '../csv/readImportFile';
import {runInTransaction, type Pool} from '../database/pool';
import type {MailQueue} from '../mail/mailQueue';
import {notifyWaiters} from './repository';

const rowSchema = z.object({
  siruta: sirutaSchema,
  email: emailSchema,
  countyCode: z.string().toUpperCase().optional(),
});

type TownHallRow = ImportRow<z.output<typeof rowSchema>>;

export interface TownHallImportResult {
  savedCount: number;
  /** Rows that were not saved because the city has a confirmed address. */
  keptConfirmedCount: number;
  /** Rows whose SIRUTA code names no city. */
  skippedRows: ImportProblem[];
}

/** Maps each SIRUTA code to its address. A contradiction could send a CNP to the wrong office, so it is an error. */
function collectAddresses(
  rows: TownHallRow[],
  countyCodes: Map<string, string>,
): Map<string, string> {
  const firstRows = new Map<string, TownHallRow>();
  const problems: ImportProblem[] = [];
  for (const row of rows) {
    const {siruta, email, countyCode} = row.value;
    const firstRow = firstRows.get(siruta) ?? row;
    firstRows.set(siruta, firstRow);
    if (firstRow.value.email !== email) {
      problems.push({
        lineNumber: row.lineNumber,
        message: `siruta ${siruta} has another email on line ${firstRow.lineNumber}`,
      });
    }
    if (countyCode && countyCode !== countyCodes.get(siruta)) {
      problems.push({
        lineNumber: row.lineNumber,
        message: `siruta ${siruta} has countyCode ${countyCodes.get(siruta)}, not ${countyCode}`,
      });
    }
  }
  if (problems.length > 0) {
    throw createImportError(problems);
  }
  return new Map(
    [...firstRows].map(([siruta, row]) => [siruta, row.value.email]),
  );
}

export async function importTownHalls(
  {pool, mailQueue}: {pool: Pool; mailQueue: MailQueue},
  filePath: string,
  {isConfirmed}: {isConfirmed: boolean},
): Promise<TownHallImportResult> {
  const rows = await readImportFile(filePath, rowSchema);
  const countyCodes = new Map(
    (await listCities(pool)).map(city => [city.siruta, city.countyCode]),
  );
  if (countyCodes.size === 0) {
    throw new OperatorError(
      'The cities table is empty. Run import:boundaries first.',
    );
  }
  const hasKnownCity = ({value}: TownHallRow) => countyCodes.has(value.siruta);
  const addresses = collectAddresses(rows.filter(hasKnownCity), countyCodes);

  const savedCount = await runInTransaction(pool, async transaction => {
    const {rowCount} = await transaction.query(
      `INSERT INTO town_halls (siruta, email, is_confirmed) SELECT *, $3::boolean FROM unnest($1::text[], $2::text[])
       ON CONFLICT (siruta) DO UPDATE SET email = excluded.email, is_confirmed = excluded.is_confirmed, updated_at = now()
       WHERE excluded.is_confirmed OR NOT town_halls.is_confirmed`,
      [[...addresses.keys()], [...addresses.values()], isConfirmed],
    );
    await notifyWaiters(transaction, mailQueue);
    return rowCount ?? 0;
  });
  return {
    savedCount,
    keptConfirmedCount: addresses.size - savedCount,
    skippedRows: rows
      .filter(row => !hasKnownCity(row))
      .map(({lineNumber, value}) => ({
        lineNumber,
        message: `no city has siruta ${value.siruta}`,
      })),
  };
}
