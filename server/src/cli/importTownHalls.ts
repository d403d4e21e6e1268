import {OperatorError, resolveArgumentPath} from '../command';
import {runDatabaseCommand} from '../database/command';
import {createLogger} from '../logger';
import {createMailQueue} from '../mail/mailQueue';
import {importTownHalls} from '../town-halls/importTownHalls';

await runDatabaseCommand(async pool => {
  const commandArguments = process.argv.slice(2);
  const isConfirmed = commandArguments.includes('--confirmed');
  const [filePath, ...otherArguments] = commandArguments.filter(
    argument => argument !== '--confirmed',
  );
  if (!filePath || otherArguments.length > 0) {
    throw new OperatorError(
      'Usage: npm run import:town-halls -- FILE [--confirmed]\nColumns: siruta, email and, optionally, countyCode.',
    );
  }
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
