import {OperatorError, resolveArgumentPath} from '../command';
import {runDatabaseCommand} from '../database/command';
import {importExperts} from '../experts/importExperts';

await runDatabaseCommand(async pool => {
  const filePath = process.argv[2];
  if (!filePath) {
    throw new OperatorError(
      'Usage: npm run import:experts -- FILE\nColumns: type, name, countyCode, phone, email and, optionally, active.',
    );
  }
  console.log(`Importing ${filePath}`);
  const {addedCount, updatedCount} = await importExperts(
    pool,
    resolveArgumentPath(filePath),
  );
  console.log(`Added ${addedCount} experts and updated ${updatedCount}.`);
});
