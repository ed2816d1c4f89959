import type { Project } from '../projects/project';
import { convertDevanagariDigits } from '../validation/digits';

type SearchableProject = Pick<Project, 'code' | 'name'>;

/** The soft hyphen, the zero-width space and the two joiners of Indic keyboards. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200D]/g;
/** Spaces, slashes, underscores, every hyphen and dash, and the minus sign. */
const SEPARATORS = /[\s/_\u2010-\u2015\u2212-]+/g;

const searchKeyCache = new WeakMap<SearchableProject, string>();

function normalizeSearchText(text: string): string {
  return convertDevanagariDigits(text.normalize('NFKC').toLowerCase())
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SEPARATORS, ' ')
    .trim();
}

function getSearchKey(project: SearchableProject): string {
  let searchKey = searchKeyCache.get(project);
  if (searchKey === undefined) {
    searchKey = normalizeSearchText(`${project.code} ${project.name}`);
    searchKeyCache.set(project, searchKey);
  }
  return searchKey;
}

/** Precomputes the search keys, which the first `searchProjects` call would otherwise compute. */
export function indexProjectsForSearch(projects: SearchableProject[]): void {
  projects.forEach(getSearchKey);
}

/**
 * Every word of `searchText` must occur in the code or the name, in any order. Case, Unicode form
 * and the kind of separator do not matter, so `rd-2026-014` finds `RD/2026/014`.
 */
export function searchProjects<Item extends SearchableProject>(
  projects: Item[],
  searchText: string,
): Item[] {
  const terms = (searchText.match(/\S+/g) ?? []).map(normalizeSearchText);
  return terms.reduce(
    (matches, term) => matches.filter(project => getSearchKey(project).includes(term)),
    projects,
  );
}
