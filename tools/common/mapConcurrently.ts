/** Maps `items` in order with at most `concurrency` calls pending. `workerIndex` is below `concurrency`. */
export async function mapConcurrently<Item, Value>(
  items: Item[],
  concurrency: number,
  mapItem: (item: Item, workerIndex: number) => Promise<Value>,
): Promise<Value[]> {
  const values: Value[] = [];
  const pendingEntries = items.entries();
  const runWorker = async (_: unknown, workerIndex: number): Promise<void> => {
    for (const [index, item] of pendingEntries) values[index] = await mapItem(item, workerIndex);
  };
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  return values;
}
