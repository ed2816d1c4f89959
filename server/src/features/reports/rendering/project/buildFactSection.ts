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
import { zip } from 'es-toolkit';
import type { Content, TableCell } from 'pdfmake/interfaces';
import { createGridLayout } from '../pdfDocument';
import { buildText } from '../pdfText';
import { COLORS } from '../reportStyle';

type Fact = [label: string, value: string];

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

function buildFactCells([label, value]: Fact): TableCell[] {
  return [
    { text: label, color: COLORS.secondaryText, fillColor: COLORS.subtleFill },
    buildText(value),
  ];
}

export function buildFactSection(project: Project): Content {
  const factPairs = zip(listWorkFacts(project), listTermFacts(project));
  return {
    layout: createGridLayout(5),
    table: {
      widths: ['13%', '41%', '17%', '29%'],
      dontBreakRows: true,
      body: factPairs.map(facts => facts.flatMap(buildFactCells)),
    },
  };
}
