import type {UserRole} from '@hotar/core';

import {OperatorError} from '../command';
import type {Queryable} from '../database/pool';

/** Only a holder who proved the mailbox can become a moderator: anyone can sign up with any address. */
export async function setUserRole(
  database: Queryable,
  email: string,
  role: UserRole,
): Promise<void> {
  const {rowCount} = await database.query(
    `UPDATE users SET role = $2 WHERE email = $1 AND (is_holder_verified OR $2 = 'user')`,
    [email, role],
  );
  if (rowCount === 0) {
    throw new OperatorError(
      `No verified account has the address ${email}. Ask its owner to sign in once with an e-mailed link.`,
    );
  }
}
