import { removePersonalData } from './removePersonalData';

test('drops the user, request, extra data, breadcrumbs and device name', () => {
  const event = removePersonalData({
    type: undefined,
    user: { username: 'private' },
    request: { url: 'private' },
    extra: { form: 'private' },
    breadcrumbs: [{ message: 'private' }],
    contexts: { device: { name: 'private', model: 'Pixel 9' } },
  });

  expect(event).toEqual({ contexts: { device: { model: 'Pixel 9' } }, exception: {} });
});

test.each([
  ['No user ada@example.com', 'No user [email]'],
  ['users/Zq3kLmN0pQrStUvWxYz1aBcDeFgH is missing', 'users/[id] is missing'],
  ['Login 5104417 failed', 'Login [id] failed'],
  ['Invalid IBAN DE89370400440532013000', 'Invalid IBAN [id]'],
  ["Cannot read property 'equityCents' of null", "Cannot read property 'equityCents' of null"],
])('reports the message "%s" as "%s"', (value, expectedValue) => {
  const event = removePersonalData({ type: undefined, exception: { values: [{ value }] } });

  expect(event.exception?.values).toEqual([{ value: expectedValue }]);
});
