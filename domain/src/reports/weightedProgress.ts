import Decimal from 'decimal.js';
import { sumAmounts } from '../money/arithmetic';
import type { Project } from '../projects/project';

/** Weights by cost and rounds half up to a whole percentage. Returns 0 without projects. */
export function calculateWeightedPhysicalPct(
  projects: Pick<Project, 'physicalPct' | 'sanctionedCost'>[],
): number {
  if (projects.length === 0) {
    return 0;
  }
  const weightedSum = projects.reduce(
    (sum, project) => sum.plus(Decimal.mul(project.sanctionedCost, project.physicalPct)),
    new Decimal(0),
  );
  const totalCost = sumAmounts(projects.map(project => project.sanctionedCost));
  return weightedSum.dividedBy(totalCost).round().toNumber();
}
