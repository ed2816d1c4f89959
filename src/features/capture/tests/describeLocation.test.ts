import { describeLocation } from '../application/describeLocation';
import { createDraft } from '../application/drafts';

const PROJECT = { id: 'project', code: 'RD/2026/014', name: 'Wai–Pachwad road' };
const SITE = { lat: 17.9012, lng: 73.9481, siteRadiusM: 300, alignmentPoints: [] };
const ROAD = { ...SITE, alignmentPoints: [SITE, { lat: 17.9012, lng: 74.0 }] };
const SITE_FIX = { lat: 17.9012, lng: 73.9485, accuracyM: 8, isMockLocation: false };
const OFFICE_FIX = { ...SITE_FIX, lat: 17.6914, lng: 74.0009 };
const VISIT_TIME = Date.parse('2027-01-08T04:00:00Z');
const BLANK_DRAFT = createDraft(PROJECT, VISIT_TIME);

describe('describeLocation', () => {
  test.each([
    ['On site · 42 m from the pin', {}],
    ['Off-site · 24.0 km from the pin', { liveFix: OFFICE_FIX }],
    ['On site · 0 m from the alignment', { site: ROAD, liveFix: { ...SITE_FIX, lng: 73.986 } }],
    ['Position recorded', { site: { ...SITE, lat: null, lng: null } }],
    ['Simulated location', { liveFix: { ...SITE_FIX, isMockLocation: true } }],
    ['Weak GPS signal', { liveFix: { ...SITE_FIX, accuracyM: 101 } }],
    ['Finding your location…', { liveFix: null }],
    ['Location unavailable', { liveFix: null, permissionStatus: 'blocked' }],
  ])('gives the title "%s"', (expectedTitle, overrides) => {
    const { title } = describeLocation({
      draft: BLANK_DRAFT,
      site: SITE,
      liveFix: SITE_FIX,
      permissionStatus: 'granted',
      currentTime: VISIT_TIME,
      ...overrides,
    });

    expect(title).toBe(expectedTitle);
  });

  test('gives the recorded position and its time rather than the live fix', () => {
    const summary = describeLocation({
      draft: { ...BLANK_DRAFT, physicalPct: 40, position: SITE_FIX },
      site: SITE,
      liveFix: OFFICE_FIX,
      permissionStatus: 'granted',
      currentTime: Date.parse('2027-01-08T06:00:00Z'),
    });

    expect(summary).toMatchObject({
      title: 'On site · 42 m from the pin',
      details: ['recorded today 09:30'],
    });
  });
});
