import {parseArgs} from 'node:util';
import {emailSchema} from '@hotar/core';

import {setUserRole} from '../auth/roles';
import {OperatorError} from '../command';
import {runDatabaseCommand} from '../database/command';

await runDatabaseCommand(async pool => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {revoke: {type: 'boolean'}},
  });
  const email = emailSchema.safeParse(positionals[0]).data;
  if (!email) {
    throw new OperatorError(
      'Usage: npm run grant-moderator -- EMAIL [--revoke]',
    );
  }
  const role = values.revoke ? 'user' : 'moderator';
  await setUserRole(pool, email, role);
  console.log(`${email} now has the role ${role}.`);
});
