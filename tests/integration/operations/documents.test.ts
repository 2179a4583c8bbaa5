import { expect } from 'vitest';

import { listAuditEntries, readDocument, test as operatorTest } from './operatorTest';
import { listOutcomes } from '../../support/callOutcomes';

const test = operatorTest.extend<{
  publishTerms: (body: string, expectedVersion: number) => Promise<unknown>;
}>({
  publishTerms: ({ testContext, operator }, provideFixture) =>
    provideFixture((body, expectedVersion) =>
      testContext.callAs(operator, 'publishDocument', { key: 'terms', body, expectedVersion }),
    ),
});

test('each publication increments the version', async ({ testContext, publishTerms }) => {
  await publishTerms('First', 0);
  await publishTerms('Second', 1);
  expect(await readDocument(testContext, 'documents/terms')).toMatchObject({
    body: 'Second',
    version: 2,
  });
});

test('an edit of an earlier version overwrites nothing', async ({ testContext, publishTerms }) => {
  await publishTerms('First', 0);
  await publishTerms('Second', 1);
  await expect(publishTerms('Outdated', 1)).rejects.toMatchObject({ code: 'document_changed' });
  expect(await readDocument(testContext, 'documents/terms')).toMatchObject({ body: 'Second' });
});

test('one of two concurrent edits is published', async ({ publishTerms }) => {
  await publishTerms('First', 0);
  const outcomes = await listOutcomes([publishTerms('A', 1), publishTerms('B', 1)]);
  expect(outcomes).toEqual(['accepted', 'document_changed']);
});

test('a repeated request returns the version that it created', async ({ publishTerms }) => {
  await publishTerms('First', 0);
  expect(await publishTerms('First', 0)).toEqual({ version: 1 });
});

test('the replaced text is kept', async ({ testContext, publishTerms }) => {
  await publishTerms('First', 0);
  await publishTerms('Second', 1);
  expect(await readDocument(testContext, 'documents/terms/versions/1')).toMatchObject({
    body: 'First',
  });
});

test('the audit entry has both versions', async ({ testContext, publishTerms }) => {
  await publishTerms('First', 0);
  testContext.clock.advanceTime(1000);
  await publishTerms('Second', 1);
  expect((await listAuditEntries(testContext)).at(-1)).toMatchObject({
    targetId: 'terms',
    details: { previousVersion: 1, version: 2 },
  });
});

test.for([
  { problem: 'blank', body: ' \n' },
  { problem: 'too long', body: 'x'.repeat(100_001) },
])('a text that is $problem is refused', async ({ body }, { publishTerms }) => {
  await expect(publishTerms(body, 0)).rejects.toMatchObject({ code: 'invalid_request' });
});
