/** The codes of the demo works that show a particular case. The field login is assigned to all. */
export const DEMO_CODES = {
  /** First in the list: 40% done, 30% spent, with an alignment and an uncorrected returned update. */
  featured: 'RD/2026/014',
  /** A name of 499 characters, and a pending update with gallery photos and no location. */
  longName: 'RD/2026/021',
  /** A pending update with a mock location. */
  devanagariName: 'RD/2026/027',
  /** ₹1,178 crore, with two officers. */
  largestCost: 'RD/2025/003',
  /** A pending update with ten photos, a PDF and comments. */
  tenPhotos: 'BR/2026/003',
  /** A time extension, a revised sanction and cleared hindrances. */
  revised: 'BR/2026/007',
  /** A returned update with comments, and its approved correction. */
  corrected: 'DR/2026/002',
  /** A pending update made 2 km from the site. */
  offSite: 'OT/2026/001',
  /** A pending update that reuses a photo of `corrected`. */
  reusedPhoto: 'DR/2026/009',
  /** A pending update below the approved percentage. Shares its pin with BL/2026/006. */
  lowerPct: 'BL/2026/005',
  /** Also completed. */
  overBudget: 'BR/2025/012',
  withoutLocation: 'RD/2026/055',
  /** No updates, payments or documents. */
  notStarted: 'RD/2026/048',
  /** With an open hindrance. */
  stalled: 'RD/2026/033',
  completed: 'RD/2025/041',
  closed: 'RD/2025/018',
};
