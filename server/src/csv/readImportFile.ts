import {readFile} from 'node:fs/promises';

import Papa from 'papaparse';
import type {z} from 'zod';

import {OperatorError} from '../command';

export interface ImportRow<Value> {
  lineNumber: number;
  value: Value;
}

export interface ImportProblem {
  lineNumber: number;
  message: string;
}

const DELIMITERS = [',', ';', '\t'];
const MAX_LISTED_PROBLEMS = 20;

export function createImportError(problems: ImportProblem[]): OperatorError {
  const lines = problems
    .slice(0, MAX_LISTED_PROBLEMS)
    .map(({lineNumber, message}) => `Line ${lineNumber}: ${message}`);
  if (problems.length > lines.length) {
    lines.push(`${problems.length - lines.length} more errors are not listed.`);
  }
  return new OperatorError([...lines, 'Nothing was imported.'].join('\n'));
}

interface CsvRecord {
  lineNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

function parseRecords(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  let lineNumber = 1;
  let offset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({data, errors, meta}) => {
      const cells = data.map(cell => cell.trim().normalize());
      if (cells.some(Boolean)) {
        records.push({lineNumber, cells, hasQuoteError: errors.length > 0});
      }
      lineNumber += text.slice(offset, meta.cursor).split('\n').length - 1;
      offset = meta.cursor;
    },
  });
  return records;
}

/** `County code`, `county_code` and `countyCode` name the same column. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** The header is the first record that holds every required column. */
function findTable(text: string, requiredColumns: string[]) {
  for (const delimiter of DELIMITERS) {
    const records = parseRecords(text, delimiter);
    for (const [index, {cells, lineNumber}] of records.entries()) {
      const header = cells.map(normalizeColumnName);
      const hasColumn = (name: string) =>
        header.includes(normalizeColumnName(name));
      if (requiredColumns.every(hasColumn)) {
        return {
          header,
          headerLineNumber: lineNumber,
          records: records.slice(index + 1),
        };
      }
    }
  }
  throw new OperatorError(
    `No header row with the columns ${requiredColumns.join(', ')} was found. Separate columns with commas, semicolons or tabs.`,
  );
}

/**
 * Parses CSV whose columns are the keys of `schema`. Cells reach the schema as
 * trimmed strings, and empty cells as `undefined`; a column whose schema
 * accepts `undefined` may be absent. Other columns are ignored.
 *
 * @throws OperatorError naming the line of each invalid row.
 */
export function parseImportText<Schema extends z.ZodObject>(
  text: string,
  schema: Schema,
): ImportRow<z.output<Schema>>[] {
  const columns = Object.keys(schema.shape);
  const {header, headerLineNumber, records} = findTable(
    text.replace(/\r\n?/g, '\n'),
    columns.filter(name => !schema.shape[name].safeParse(undefined).success),
  );
  const columnIndexes = columns.map(name => {
    const headerName = normalizeColumnName(name);
    if (header.indexOf(headerName) !== header.lastIndexOf(headerName)) {
      throw createImportError([
        {lineNumber: headerLineNumber, message: `column ${name} is repeated`},
      ]);
    }
    return [name, header.indexOf(headerName)] as const;
  });

  if (records.length === 0) {
    throw new OperatorError('The file has a header and no data rows.');
  }

  const rows: ImportRow<z.output<Schema>>[] = [];
  const problems: ImportProblem[] = [];
  for (const {lineNumber, cells, hasQuoteError} of records) {
    if (hasQuoteError) {
      problems.push({lineNumber, message: 'a quotation mark is not closed'});
      continue;
    }
    if (cells.slice(header.length).some(Boolean)) {
      problems.push({
        lineNumber,
        message: `expected ${header.length} cells, found ${cells.length}; quote any value that contains the delimiter`,
      });
      continue;
    }
    const input = Object.fromEntries(
      columnIndexes.map(([name, index]) => [name, cells[index] || undefined]),
    );
    const result = schema.safeParse(input);
    if (result.success) {
      rows.push({lineNumber, value: result.data});
      continue;
    }
    for (const {path, message} of result.error.issues) {
      const column = String(path[0] ?? 'row');
      const value = input[column];
      problems.push({
        lineNumber,
        message: value
          ? `${column} ${JSON.stringify(value)} is invalid (${message})`
          : `${column} is empty`,
      });
    }
  }
  if (problems.length > 0) {
    throw createImportError(problems);
  }
  return rows;
}

export async function readImportFile<Schema extends z.ZodObject>(
  filePath: string,
  schema: Schema,
): Promise<ImportRow<z.output<Schema>>[]> {
  const content = await readFile(filePath).catch((error: Error) => {
    throw new OperatorError(`Cannot read the file: ${error.message}`);
  });
  let text: string;
  try {
    text = new TextDecoder('utf-8', {fatal: true}).decode(content);
  } catch {
    throw new OperatorError(
      `${filePath} is not UTF-8 text. In Excel, save it as "CSV UTF-8".`,
    );
  }
  return parseImportText(text, schema);
}
