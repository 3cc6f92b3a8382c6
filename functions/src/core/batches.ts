export function splitIntoBatches<TItem>(items: TItem[], batchSize: number): TItem[][] {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) => items.slice(index * batchSize, (index + 1) * batchSize));
}
