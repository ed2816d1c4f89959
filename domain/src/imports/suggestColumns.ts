import type { ColumnMapping, ImportField } from './importSettings';

interface TitleRule {
  field: ImportField;
  /** Most specific first. */
  patterns: RegExp[];
  exclusion?: RegExp;
}

const EXPENDITURE = /\b(exp|expdr|expenditure|spent)\b|खर्च|व्यय/;

/** Matches a title that names both expenditure and `period`, in either order. */
function createExpenditurePattern(period: RegExp): RegExp {
  return new RegExp(`^(?=.*(${EXPENDITURE.source})).*(${period.source})`);
}

/** In order of precedence: a column that matches several rules maps to the first. */
const TITLE_RULES: TitleRule[] = [
  {
    field: 'spentUpToLastMarch',
    patterns: [
      createExpenditurePattern(/\bmar(ch)?\b|\b0?3 (20)?\d\d\b|(last|previous) year|मार्च/),
    ],
    exclusion: /\b(during|this|current)\b/,
  },
  {
    field: 'spentThisYear',
    patterns: [
      createExpenditurePattern(/(this|current|during|during the) (financial year|year|fy)|चालू/),
    ],
  },
  {
    field: 'physicalPct',
    patterns: [/physical|भौतिक/, /^progress\b|% complet/],
    exclusion: /(last|previous) month|target/,
  },
  { field: 'lat', patterns: [/\blat(itude)?\b|अक्षांश/] },
  { field: 'lng', patterns: [/\b(lng|lon|longitude)\b|^long$|रेखांश|देशांतर/] },
  { field: 'contractor', patterns: [/contractor|कंत्राटदार|ठेकेदार/, /\bagency\b/] },
  {
    field: 'startDate',
    patterns: [/\bstart|commence|प्रारंभ|सुरू/, /work order date|date of work order/],
    exclusion: /chainage|\bkm\b/,
  },
  {
    field: 'targetDate',
    patterns: [/\btarget\b/, /completion|\bend date\b|^due date$|पूर्ण/],
    exclusion: /actual|physical|financial|cost|%/,
  },
  {
    field: 'sanctionedCost',
    patterns: [
      /(sanction|approv).*(cost|amount|amt)/,
      /\bcost\b|किंमत|लागत/,
      /amount|value|रक्कम|राशि/,
    ],
    exclusion: EXPENDITURE,
  },
  {
    field: 'workType',
    patterns: [/work ?type|(type|nature) of work|प्रकार/, /classification/, /category|^type$/],
  },
  { field: 'scheme', patterns: [/scheme|योजन/, /programme|budget head|head of account/] },
  {
    field: 'code',
    patterns: [
      /^code( no)?$|\b(work|project|job) ?(code|id|no|number)\b/,
      /\btender (id|no)\b/,
      /\b(code|ref|reference)\b|संकेतांक|कोड/,
    ],
  },
  {
    field: 'name',
    patterns: [
      /name of (the )?(work|project)|\b(work|project|tender) ?(name|title)|कामाचे नाव|कार्य का नाम/,
      /^(name|title|work|project|नाव|नाम)$/,
      /description|particulars/,
    ],
  },
];

/** `tender/externalReference` gives `tender external reference`. */
export function normalizeTitle(title: string): string {
  return title
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[-–_/.,:;()[\]*\s]+/g, ' ')
    .trim();
}

/** Among equal titles, the leftmost is suggested. No column is suggested for two fields. */
export function suggestColumns(titles: string[]): ColumnMapping {
  const unmappedTitles = titles.map(normalizeTitle);
  const columns: ColumnMapping = {};
  for (const { field, patterns, exclusion } of TITLE_RULES) {
    const columnIndex = patterns
      .map(pattern =>
        unmappedTitles.findIndex(title => pattern.test(title) && !exclusion?.test(title)),
      )
      .find(index => index >= 0);
    if (columnIndex !== undefined) {
      columns[field] = columnIndex;
      unmappedTitles[columnIndex] = '';
    }
  }
  return columns;
}
