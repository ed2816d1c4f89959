import { sumBy } from 'es-toolkit';
import type { Section } from './elements';

export function paginateSections<Item extends { height: number }>(
  sections: Section<Item>[],
  pageHeight: number,
): Item[][] {
  let currentPage: Item[] = [];
  const pages = [currentPage];

  function canFit(items: Item[]): boolean {
    return sumBy([...currentPage, ...items], item => item.height) <= pageHeight;
  }

  function startPage(header: Item[]): void {
    currentPage = [...header];
    pages.push(currentPage);
  }

  for (const { header = [], groups } of sections) {
    const maxGroupHeight = pageHeight - sumBy(header, item => item.height);
    const [firstGroup = [], ...laterGroups] = groups.flatMap(group =>
      sumBy(group, item => item.height) > maxGroupHeight ? group.map(item => [item]) : [group],
    );
    if (!canFit([...header, ...firstGroup])) {
      startPage([]);
    }
    currentPage.push(...header, ...firstGroup);
    for (const group of laterGroups) {
      if (!canFit(group)) {
        startPage(header);
      }
      currentPage.push(...group);
    }
  }
  return pages;
}
