import {z} from 'zod';

import {createFakeServices, createMemoryStorage} from '../../dev/fakes';
import {JsonStorage} from './storage';

describe('JsonStorage', () => {
  it('keeps the values of different prefixes apart', () => {
    const backend = createMemoryStorage();
    const first = new JsonStorage(backend, 'first/');
    const second = new JsonStorage(backend, 'second/');
    first.write('key', 1);
    second.write('key', 2);

    first.clear();

    expect([first.read('key'), second.read('key')]).toEqual([undefined, 2]);
  });

  it.each([
    ['corrupt', '{"version":1,"val'],
    ['of another format version', '{"version":2,"value":1}'],
    ['rejected by the schema', '{"version":1,"value":"text"}'],
  ])('ignores but keeps a value that is %s', (_description, text) => {
    const backend = createMemoryStorage();
    backend.set('key', text);

    expect(
      new JsonStorage(backend, '').read('key', z.number()),
    ).toBeUndefined();
    expect(backend.getString('key')).toBe(text);
  });

  it('reports a failed write as storage_failed', () => {
    const {services} = createFakeServices({state: {isStorageFull: true}});

    expect(() => new JsonStorage(services.storage, '').write('key', 1)).toThrow(
      expect.objectContaining({code: 'storage_failed'}),
    );
  });
});
