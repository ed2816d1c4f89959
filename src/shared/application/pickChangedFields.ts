import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

/** An edit sends only these, so it does not undo what someone else changed in other fields. */
export function pickChangedFields<Fields extends Record<string, unknown>>(
  original: NoInfer<Partial<Record<keyof Fields, unknown>>>,
  fields: Fields,
): Partial<Fields> {
  return pickBy(fields, (value, name) => !isEqual(value, original[name]));
}
