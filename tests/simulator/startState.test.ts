import type { KeyValueStorage } from '@/ports/storage';

import { createMemoryStorage } from '../../dev/ports/memoryStorage';
import { prepareStartState, scheduleReset } from '../../dev/startState';

let storage: KeyValueStorage;

beforeEach(() => {
  storage = createMemoryStorage();
  prepareStartState(storage, { scenario: 'root' });
  storage.setItem('key', 'value');
});

test.each([{ scenario: 'root' }, {}, { scenario: 'unknown' }])(
  'a start with the query %j keeps the stored state',
  (query) => {
    expect(prepareStartState(storage, query).scenario).toBe('root');
    expect(storage.getItem('key')).toBe('value');
  },
);

test('a start with another query clears the stored state', () => {
  const query = { scenario: 'root', profile: 'xiaomi' };

  expect(prepareStartState(storage, query)).toEqual(query);
  expect(storage.getItem('key')).toBeNull();
});

test('a scheduled reset takes precedence over the unchanged query', () => {
  const startState = { scenario: 'fresh', profile: 'samsung' } as const;
  scheduleReset(storage, startState);

  expect(prepareStartState(storage, { scenario: 'root' })).toEqual(startState);
  expect(storage.getItem('key')).toBeNull();
});
