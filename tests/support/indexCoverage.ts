import { getServerUrl } from '../../dev/addresses';
import { requestJson } from '../../dev/requestJson';
import indexConfig from '../../firestore.indexes.json';

interface IndexDefinition {
  queryScope: string;
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
}

interface IndexUsage {
  reports?: { index: IndexDefinition & { name: string } }[];
}

/**
 * The emulator also reports queries that have only equality filters, which need no composite
 * index. Each entry is a collection followed by the filtered fields.
 */
const EQUALITY_ONLY_QUERIES = [
  'accounts monthlyResult.period status userId',
  'accounts status userId',
  'notifications readAt userId',
  'orders productId status userId',
  'orders productId userId',
  'orders status userId',
  'outbox lastError status',
  'outbox status userId',
  'payouts accountId debitStatus status',
  'products active sizeCents type',
];

function formatIndex(collectionId: string, { queryScope, fields }: IndexDefinition): string {
  const fieldNames = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) =>
      order === 'ASCENDING' ? fieldPath : `${fieldPath}:${order ?? arrayConfig}`,
    );
  return [
    queryScope === 'COLLECTION' ? collectionId : `${collectionId}:${queryScope}`,
    ...fieldNames,
  ].join(' ');
}

const declaredIndexes = [
  ...indexConfig.indexes.map((index) => formatIndex(index.collectionGroup, index)),
  ...indexConfig.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, order }) =>
      formatIndex(collectionGroup, { queryScope, fields: [{ fieldPath, order }] }),
    ),
  ),
];

/** The emulator runs any query, but Firestore refuses one that lacks its composite index. */
export async function assertIndexCoverage(projectId: string): Promise<void> {
  const database = `projects/${projectId}/databases/(default)`;
  const url = `${getServerUrl('firestore')}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`;
  const { reports = [] } = await requestJson<IndexUsage>('GET', url);

  const missingIndexes = reports
    // A name ends in `collectionGroups/{collectionId}/indexes/_`.
    .map(({ index }) => formatIndex(index.name.split('/').at(-3) ?? '', index))
    .filter((index) => !declaredIndexes.includes(index) && !EQUALITY_ONLY_QUERIES.includes(index));
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks these indexes:\n${missingIndexes.join('\n')}`);
  }
}
