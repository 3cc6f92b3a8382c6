/** Replaces each lone surrogate in a request's strings with U+FFFD. Firestore fails a write or query that has one. */
export function replaceLoneSurrogates<TValue>(value: TValue): TValue {
  if (typeof value === 'string') return value.toWellFormed() as TValue;
  if (Array.isArray(value)) return value.map(replaceLoneSurrogates) as TValue;
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return value;

  const entries = Object.entries(value).map(([name, field]) => [name, replaceLoneSurrogates(field)]);
  return Object.fromEntries(entries);
}
