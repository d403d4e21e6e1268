import {beforeAll, expect, vi} from 'vitest';

import type {MailMessage} from '../../src/mail/mailSender';
import {startWorkers} from '../../src/workers';
import {useTestApp, type TestAppOptions} from './testApp';

/** An app whose workers run and whose mail is collected in memory. */
export function useAppWithLinkMail(options: TestAppOptions = {}) {
  const messages: MailMessage[] = [];
  const app = useTestApp({
    ...options,
    overrides: {
      async sendMail(message) {
        messages.push(message);
      },
    },
  });
  beforeAll(() => startWorkers(app.context));

  /** Removes the oldest message with a link to `path` and returns its token. */
  function takeLinkToken(
    recipient: string,
    path: 'sign-in' | 'confirm-email',
  ): Promise<string> {
    const linkPattern = new RegExp(`/links/${path}\\?token=(\\S+)`);
    return vi.waitFor(
      () => {
        const index = messages.findIndex(
          ({to, text}) => to === recipient && linkPattern.test(text),
        );
        expect(index).not.toBe(-1);
        return messages.splice(index, 1)[0]?.text.match(linkPattern)?.[1] ?? '';
      },
      {timeout: 20_000},
    );
  }

  return {app, takeLinkToken};
}
