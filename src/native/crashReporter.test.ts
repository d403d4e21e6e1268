import '../../test/native/mockDeviceLibraries';

import {getApps} from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';

import {createCrashReporter} from './crashReporter';
import {scrubError} from './scrubError';

const FRAME = '    at saveItem (address at index.android.bundle:1:2048)';
const PERSONAL_TEXT =
  'Maria Popescu, Str. Morii 3, 1800101221144, 45.7225 25.6405';
const SCRUBBED_STACK = `Error: TypeError\n${FRAME}`;

function createError(message = PERSONAL_TEXT) {
  const error = new TypeError(message, {cause: PERSONAL_TEXT});
  return Object.assign(error, {
    stack: `TypeError: ${message}\n${FRAME}\n    at forEach (native)`,
    config: {data: PERSONAL_TEXT},
  });
}

const listOwnValues = (error: Error) =>
  Object.getOwnPropertyNames(error)
    .map(name => Reflect.get(error, name))
    .sort();

describe('scrubError', () => {
  it('keeps only the type and the stack frames', () => {
    expect(listOwnValues(scrubError(createError()))).toEqual([
      SCRUBBED_STACK,
      'TypeError',
    ]);
  });

  it('drops a message line that looks like a frame', () => {
    const error = createError('note:\n    at Popescu (Sanpetru:45:25)');
    expect(scrubError(error).stack).toBe(SCRUBBED_STACK);
  });

  it('drops a name that is not an error type', () => {
    const error = Object.assign(createError(), {name: 'Popescu'});
    expect(scrubError(error).message).toBe('Error');
  });

  it.each([PERSONAL_TEXT, {message: PERSONAL_TEXT}, null])(
    'drops the thrown value %j',
    value => {
      expect(listOwnValues(scrubError(value))).toEqual([
        'Error',
        'Error: Error',
      ]);
    },
  );
});

describe('the crash reporter', () => {
  const originalHandler = ErrorUtils.getGlobalHandler();
  afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

  it('does not start Crashlytics in a build without Firebase files', () => {
    jest.mocked(getApps).mockReturnValueOnce([]);
    createCrashReporter(false).setEnabled(true);
    expect(getCrashlytics).not.toHaveBeenCalled();
  });

  it('reports nothing before consent', () => {
    createCrashReporter(false).recordError(createError());
    expect(recordError).not.toHaveBeenCalled();
  });

  it('reports nothing after consent is withdrawn', () => {
    const reporter = createCrashReporter(false);
    reporter.setEnabled(true);
    reporter.setEnabled(false);
    reporter.recordError(createError());
    expect(recordError).not.toHaveBeenCalled();
  });

  it('reports a scrubbed error with consent', () => {
    const reporter = createCrashReporter(false);
    reporter.setEnabled(true);
    reporter.recordError(createError());
    expect(jest.mocked(recordError).mock.lastCall?.[1].stack).toBe(
      SCRUBBED_STACK,
    );
  });

  it('deletes crashes from before consent, and none from after it', () => {
    const reporter = createCrashReporter(false);
    reporter.setEnabled(true);
    reporter.setEnabled(true);
    expect(deleteUnsentReports).toHaveBeenCalledTimes(1);
  });

  it("scrubs an uncaught error before Crashlytics' own handler gets it", () => {
    const crashlyticsHandler = jest.fn();
    jest.mocked(getCrashlytics, {shallow: true}).mockImplementationOnce(() => {
      ErrorUtils.setGlobalHandler(crashlyticsHandler);
      return Object.create(null);
    });
    createCrashReporter(false);
    ErrorUtils.getGlobalHandler()(createError(), true);
    expect(crashlyticsHandler).toHaveBeenCalledWith(
      expect.objectContaining({message: 'TypeError', stack: SCRUBBED_STACK}),
      true,
    );
  });
});
