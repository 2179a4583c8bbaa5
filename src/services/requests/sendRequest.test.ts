import { onlineManager } from '@tanstack/react-query';

import { sendRequest } from './sendRequest';

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

test('times out after 15 s', async () => {
  const request = sendRequest(() => new Promise(() => undefined));

  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test('does not queue a write offline', async () => {
  onlineManager.setOnline(false);
  const startWrite = jest.fn();

  await expect(sendRequest(startWrite)).rejects.toMatchObject({ code: 'offline' });
  expect(startWrite).not.toHaveBeenCalled();
});
