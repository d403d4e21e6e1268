import {parseArgs} from 'node:util';

import {OperatorError, resolveArgumentPath} from '../command';
import {runDatabaseCommand} from '../database/command';
import {createLogger} from '../logger';
import {createMailQueue} from '../mail/mailQueue';
import {importTownHalls} from '../town-halls/importTownHalls';

await runDatabaseCommand(async pool => {
  const {values, positionals} = parseArgs({
    options: {confirmed: {type: 'boolean'}},
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) {
    throw new OperatorError(
      'Usage: npm run import:town-halls -- FILE [--confirmed]',
    );
  }
  const isConfirmed = values.confirmed === true;
  // The running server sends the mail that this command enqueues.
  const mailQueue = createMailQueue({pool, logger: createLogger('error')});
  await mailQueue.open();
  try {
    console.log(`Reading ${filePath}`);
    const result = await importTownHalls(
      {pool, mailQueue},
      resolveArgumentPath(filePath),
      {
        isConfirmed,
      },
    );
    for (const {lineNumber, message} of result.skippedRows) {
      console.warn(`Line ${lineNumber} skipped: ${message}`);
    }
    console.log(
      `Saved as ${isConfirmed ? 'confirmed' : 'unconfirmed'}: ${result.savedCount}. ` +
        `Already confirmed and kept: ${result.keptConfirmedCount}. Skipped: ${result.skippedRows.length}.`,
    );
  } finally {
    await mailQueue.stop();
  }
});
