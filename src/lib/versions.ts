interface Versioned {
  id: string;
  version: number;
}

/** Events and responses can arrive out of order, so a lower version never replaces a higher one. */
export function selectNewer<T extends Versioned>(
  cached: T | undefined,
  incoming: T,
): T {
  return cached && cached.version > incoming.version ? cached : incoming;
}

export function upsertRecord<T extends Versioned>(
  records: T[],
  incoming: T,
): T[] {
  return records.some(record => record.id === incoming.id)
    ? records.map(record =>
        record.id === incoming.id ? selectNewer(record, incoming) : record,
      )
    : [...records, incoming];
}
