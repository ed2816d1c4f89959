import { calculateFinancialPct } from '../money/arithmetic';
import type { Project } from '../projects/project';
import { convertPaiseToAmount, convertToPaise } from './paise';

type ProjectFigures = Pick<Project, 'sanctionedCost' | 'spentAmount' | 'physicalPct'>;

export interface ProjectTotals extends ProjectFigures {
  projectCount: number;
  financialPct: number;
}

function divideRoundingHalfUp(dividend: bigint, divisor: bigint): number {
  return Number((2n * dividend + divisor) / (2n * divisor));
}

/** `physicalPct` is weighted by cost and rounded half up to a whole percentage. */
export function calculateProjectTotals(projects: ProjectFigures[]): ProjectTotals {
  let sanctionedPaise = 0n;
  let spentPaise = 0n;
  let weightedPctSum = 0n;
  for (const project of projects) {
    const costPaise = convertToPaise(project.sanctionedCost);
    sanctionedPaise += costPaise;
    spentPaise += convertToPaise(project.spentAmount);
    weightedPctSum += costPaise * BigInt(project.physicalPct);
  }
  const sanctionedCost = convertPaiseToAmount(sanctionedPaise);
  const spentAmount = convertPaiseToAmount(spentPaise);
  return {
    projectCount: projects.length,
    sanctionedCost,
    spentAmount,
    physicalPct: projects.length > 0 ? divideRoundingHalfUp(weightedPctSum, sanctionedPaise) : 0,
    financialPct: calculateFinancialPct(spentAmount, sanctionedCost),
  };
}
