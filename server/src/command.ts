import path from 'node:path';

/** A failure that the operator can correct. It is printed without a stack trace. */
export class OperatorError extends Error {}

/** Runs the body of an entry point and exits with status 1 when it throws. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}

/** Resolves against the directory where the operator typed the command; npm runs scripts in the package's. */
export function resolveArgumentPath(argumentPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argumentPath);
}
