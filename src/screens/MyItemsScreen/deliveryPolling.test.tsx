import {AxiosError} from 'axios';

import {createFakeServices} from '../../../dev/fakes';
import {pressButton} from '../../../test/measuring';
import {advanceTime, renderApp} from '../../../test/renderApp';
import {createCredentials} from '../../../test/userFixtures';
import {createRuntime} from '../../sync/runtime';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('polling ends for a queued share that the server erased with its item', async () => {
  let listRequestCount = 0;
  const {services} = createFakeServices({
    async httpAdapter(config) {
      if (!config.url.endsWith('/deliveries')) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      listRequestCount += 1;
      const data = JSON.stringify({deliveries: []});
      return {data, status: 200, statusText: 'OK', headers: {}, config};
    },
  });
  const runtime = createRuntime(services);
  await runtime.signIn(createCredentials());
  runtime.account.get().deliveryLog.merge([
    {
      id: 'share',
      itemId: 'deleted-item',
      type: 'share',
      status: 'queued',
      createdAt: '2026-05-04T08:00:00.000Z',
    },
  ]);
  await renderApp(services);

  await pressButton(/^My items/);
  await advanceTime(10_000);

  expect(listRequestCount).toBe(1);
});
