import { groupIndianDigits } from '@kosmark/domain';

/** `1 project` or `5,000 projects` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${groupIndianDigits(String(count))} ${count === 1 ? singular : plural}`;
}
