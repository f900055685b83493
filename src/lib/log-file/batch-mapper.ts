const BATCH_SIZE = 25;

/** Receives the fraction of the records that are done, above 0 and up to 1. */
export type ProgressListener = (fraction: number) => void;

type BatchMapper = <Input, Output>(
  records: readonly Input[],
  mapRecord: (record: Input) => Output,
) => Promise<Output[]>;

/** A timer, unlike a resolved promise, lets the app render and handle touches. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a `map` that yields between batches and reports progress across all `collections`. */
export function createBatchMapper(
  collections: readonly (readonly unknown[])[],
  onProgress?: ProgressListener,
): BatchMapper {
  const totalCount = collections.reduce((count, records) => count + records.length, 0);
  let completedCount = 0;
  return async (records, mapRecord) => {
    const results = [];
    for (let offset = 0; offset < records.length; offset += BATCH_SIZE) {
      const batch = records.slice(offset, offset + BATCH_SIZE);
      results.push(...batch.map((record) => mapRecord(record)));
      completedCount += batch.length;
      onProgress?.(completedCount / totalCount);
      await yieldToEventLoop();
    }
    return results;
  };
}
