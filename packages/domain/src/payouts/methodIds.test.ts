import { expect, test } from 'vitest';

import { createMethodIdentity } from './methodIds';

const createMethod = (index) => ({ id: `user_${index}`, createdAt: 5000 });

test('the id of a deleted method is used again', () => {
  const identity = createMethodIdentity('user', [createMethod(2), createMethod(0)], 9000);

  expect(identity).toEqual({ id: 'user_1', createdAt: 9000 });
});

test('a new method is the newest even if the clock is behind', () => {
  expect(createMethodIdentity('user', [createMethod(0)], 1000).createdAt).toBe(5001);
});

test('a user with ten methods has no unused id', () => {
  const methods = Array.from({ length: 10 }, (_, index) => createMethod(index));

  expect(createMethodIdentity('user', methods, 9000)).toBeNull();
});
