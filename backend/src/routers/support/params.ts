import { z } from 'zod';

/** One of `values`, in any letter case. */
export function oneOf<const Value extends string>(values: readonly Value[]) {
  const byLowerCase = new Map(
    values.map(value => [value.toLowerCase(), value]),
  );
  return z.preprocess(
    given =>
      typeof given === 'string'
        ? (byLowerCase.get(given.trim().toLowerCase()) ?? given)
        : given,
    z.enum(values, `expected one of ${values.join(', ')}`),
  );
}

/** A query parameter that may be left out, or left empty. */
export function optional<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(
    given => (given === '' ? undefined : given),
    schema.optional(),
  );
}
