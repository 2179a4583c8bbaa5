import { expect, test } from 'vitest';

import { parseFaq, searchFaqEntries } from './faq';

const { introduction, entries } = parseFaq(`Welcome.

## Payouts

### When am I paid?

After **14 days**.

### Why can't I request one?

A trade is open.
`);

test('splits the text into questions under their topic', () => {
  expect(entries).toEqual([
    { topic: 'Payouts', question: 'When am I paid?', answer: 'After **14 days**.' },
    { topic: 'Payouts', question: "Why can't I request one?", answer: 'A trade is open.' },
  ]);
});

test('keeps the text before the first heading', () => {
  expect(introduction).toBe('Welcome.');
});

test.each([
  ['  DAYS paid? ', ['When am I paid?']],
  ['can’t', ["Why can't I request one?"]],
  ['', ['When am I paid?', "Why can't I request one?"]],
  ['leverage', []],
])('a search for "%s" finds %j', (query, expectedQuestions) => {
  const questions = searchFaqEntries(entries, query).map(({ question }) => question);

  expect(questions).toEqual(expectedQuestions);
});
