const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception|Violation)$/;
/** A Hermes frame with a source position, such as `at save (address at index.bundle:1:20)`. */
const FRAME_PATTERN = /^ +at [\w$.<>?]+ \((address at )?\S+:\d+:\d+\)$/;

/**
 * A copy of `error` with only its type and stack frames. A message can quote
 * coordinates, names, addresses or a CNP, and no pattern recognises a name, so
 * the message, the cause and all other properties are left out.
 */
export function scrubError(error: unknown): Error {
  const source = error instanceof Error ? error : undefined;
  const type =
    source && ERROR_TYPE_PATTERN.test(source.name) ? source.name : 'Error';
  const frames = (source?.stack ?? '')
    .replace(source?.message ?? '', '')
    .split('\n')
    .filter(line => FRAME_PATTERN.test(line));

  const scrubbedError = new Error(type);
  scrubbedError.stack = [`Error: ${type}`, ...frames].join('\n');
  return scrubbedError;
}
