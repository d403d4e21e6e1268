import {checkDatabaseServer} from '../../dev/databases';
import {runCommand} from '../../src/command';

/** Ends the run with one message, where every test file would otherwise fail with it. */
export function setup(): Promise<void> {
  return runCommand(checkDatabaseServer);
}
