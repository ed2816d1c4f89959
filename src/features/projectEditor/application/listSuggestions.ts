import { countBy, orderBy } from 'es-toolkit/array';

const MAX_SUGGESTION_COUNT = 6;

/** Returns the most used of `existingValues` that contain `typedText`, without `typedText` itself. */
export function listSuggestions(existingValues: string[], typedText: string): string[] {
  const searchTerm = typedText.trim().toLowerCase();
  const matchingValues = existingValues.filter(
    value => value !== typedText && value.toLowerCase().includes(searchTerm),
  );
  const useCounts = Object.entries(countBy(matchingValues, value => value));
  return orderBy(useCounts, [([, count]) => count], ['desc'])
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([value]) => value);
}
