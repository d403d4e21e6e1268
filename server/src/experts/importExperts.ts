import {expertFieldsSchema} from '@hotar/core';
import {z} from 'zod';

import {
  createImportError,
  readImportFile,
  type ImportRow,
} from '../csv/readImportFile';
import {runInTransaction, type Pool} from '../database/pool';

const {shape} = expertFieldsSchema;

const importRowSchema = expertFieldsSchema.extend({
  type: z.string().toLowerCase().pipe(shape.type),
  // The name identifies the row, so a no-break space must not make it a new expert.
  name: shape.name.overwrite(name => name.replace(/\s+/g, ' ')),
  countyCode: z.string().toUpperCase().pipe(shape.countyCode),
  // A spreadsheet that stores the number as a number drops its leading 0 or +.
  phone: shape.phone.regex(
    /^\(?[0+]/,
    'expected a leading 0 or +; format the column as text',
  ),
  active: z.stringbool().optional(),
});

type ImportedExpert = z.infer<typeof importRowSchema>;

interface ExpertImportResult {
  addedCount: number;
  updatedCount: number;
}

function rejectDuplicates(rows: ImportRow<ImportedExpert>[]): void {
  const lineNumbersByKey = new Map<string, number>();
  const problems = rows.flatMap(({lineNumber, value}) => {
    const key = [value.type, value.countyCode, value.name, value.email].join();
    const firstLineNumber = lineNumbersByKey.get(key);
    if (firstLineNumber === undefined) {
      lineNumbersByKey.set(key, lineNumber);
      return [];
    }
    const message = `type, countyCode, name and email repeat line ${firstLineNumber}`;
    return [{lineNumber, message}];
  });
  if (problems.length > 0) {
    throw createImportError(problems);
  }
}

/**
 * Adds or updates every row, or none. A row without `active` keeps the stored
 * value, so an import does not undo a moderator's deactivation.
 */
export async function importExperts(
  pool: Pool,
  filePath: string,
): Promise<ExpertImportResult> {
  const rows = await readImportFile(filePath, importRowSchema);
  rejectDuplicates(rows);

  const values = [JSON.stringify(rows.map(row => row.value))];
  const imported = `jsonb_to_recordset($1) AS imported
    (type text, name text, "countyCode" text, phone text, email text, active boolean)`;
  return runInTransaction(pool, async transaction => {
    const updated = await transaction.query(
      `UPDATE experts SET phone = imported.phone, active = coalesce(imported.active, experts.active)
       FROM ${imported}
       WHERE (experts.type, experts.county_code, experts.name, experts.email)
         = (imported.type, imported."countyCode", imported.name, imported.email)`,
      values,
    );
    const added = await transaction.query(
      `INSERT INTO experts (type, name, county_code, phone, email, active)
       SELECT type, name, "countyCode", phone, email, coalesce(active, true) FROM ${imported}
       ON CONFLICT ON CONSTRAINT experts_identity DO NOTHING`,
      values,
    );
    return {
      addedCount: added.rowCount ?? 0,
      updatedCount: updated.rowCount ?? 0,
    };
  });
}
