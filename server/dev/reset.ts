import {runCommand} from '../src/command';
import {dropDatabase} from './databases';
import {DEV_DATABASE_NAME} from './devDatabase';

await runCommand(async () => {
  await dropDatabase(DEV_DATABASE_NAME);
  console.log(
    `Dropped ${DEV_DATABASE_NAME}. The next start creates and seeds it again.`,
  );
});
