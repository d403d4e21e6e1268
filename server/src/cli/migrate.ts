import {runDatabaseCommand} from '../database/command';
import {migrateDatabase} from '../database/migrate';

await runDatabaseCommand(async pool => {
  const names = await migrateDatabase(pool);
  console.log(
    names.length > 0
      ? `Applied ${names.join(', ')}.`
      : 'No pending migrations.',
  );
});
