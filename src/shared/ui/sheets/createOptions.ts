import type { Option } from './OptionRow';

/** Turns a table of labels, such as `ROLE_LABELS`, into options in the same order. */
export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({ value, label: labels[value] }));
}
