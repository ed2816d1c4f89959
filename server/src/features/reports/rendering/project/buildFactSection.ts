import {
  calculateLineLength,
  formatCoordinates,
  formatDate,
  formatDistance,
  formatRupees,
  getCalendarDate,
  getCoordinates,
  getOriginalTerm,
  isOverBudget,
  subtractAmounts,
  WORK_TYPE_LABELS,
  type Project,
} from '@kosmark/domain';
import { zipWith } from 'es-toolkit';
import type { Cell, Section } from '../pdf/elements';
import { COLORS } from '../reportStyle';
import { TABLE_STYLE } from './sections';

type Fact = [label: string, value: string];

interface FactWidths {
  label: number;
  value: number;
}

const WORK_FACT_WIDTHS: FactWidths = { label: 66, value: 214 };
const TERM_FACT_WIDTHS: FactWidths = { label: 85, value: 150 };

function appendOriginal(currentValue: string, originalValue: string): string {
  return currentValue === originalValue
    ? currentValue
    : `${currentValue}\n(originally ${originalValue})`;
}

function formatLocation(project: Project): string {
  const coordinates = getCoordinates(project);
  return coordinates ? formatCoordinates(coordinates) : 'Location not set';
}

function listWorkFacts(project: Project): Fact[] {
  const { alignmentPoints, assignedOfficers } = project;
  return [
    ['Work type', WORK_TYPE_LABELS[project.workType]],
    ['Scheme', project.scheme],
    ['Contractor', project.contractor ?? 'Not recorded'],
    ['Officers', assignedOfficers.map(officer => officer.name).join(', ') || 'None assigned'],
    ['Location', formatLocation(project)],
    alignmentPoints.length > 0
      ? ['Length', formatDistance(calculateLineLength(alignmentPoints))]
      : ['Site radius', formatDistance(project.siteRadiusM)],
  ];
}

function listTermFacts(project: Project): Fact[] {
  const { sanctionedCost, spentAmount, startDate, targetDate, lastProgressAt } = project;
  const originalCost = getOriginalTerm(project, 'revised_sanction');
  const originalTargetDate = getOriginalTerm(project, 'time_extension');
  return [
    ['Sanctioned cost', appendOriginal(formatRupees(sanctionedCost), formatRupees(originalCost))],
    ['Spent', formatRupees(spentAmount)],
    isOverBudget(project)
      ? ['Over budget by', formatRupees(subtractAmounts(spentAmount, sanctionedCost))]
      : ['Balance', formatRupees(subtractAmounts(sanctionedCost, spentAmount))],
    ['Start date', formatDate(startDate)],
    ['Target date', appendOriginal(formatDate(targetDate), formatDate(originalTargetDate))],
    ['Last update', lastProgressAt ? formatDate(getCalendarDate(lastProgressAt)) : 'None'],
  ];
}

function buildFactCells([label, value]: Fact, widths: FactWidths): Cell[] {
  return [
    {
      width: widths.label,
      paragraphs: [{ text: label, color: COLORS.secondaryText }],
      fillColor: COLORS.subtleFill,
    },
    { width: widths.value, paragraphs: [{ text: value }] },
  ];
}

export function buildFactSection(project: Project): Section {
  const rows = zipWith(listWorkFacts(project), listTermFacts(project), (workFact, termFact) => ({
    ...TABLE_STYLE,
    cells: [
      ...buildFactCells(workFact, WORK_FACT_WIDTHS),
      ...buildFactCells(termFact, TERM_FACT_WIDTHS),
    ],
  }));
  return { groups: rows.map(row => [row]) };
}
