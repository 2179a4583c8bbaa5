import pMap from 'p-map';

/** Lets every item finish even if one fails, then throws the first error. */
export async function mapToCompletion<Item, Result>(
  items: Item[],
  concurrency: number,
  processItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  try {
    return await pMap(items, processItem, { concurrency, stopOnError: false });
  } catch (error) {
    throw (error as AggregateError).errors[0];
  }
}
