import type { Site } from '@kosmark/domain';
import { act, renderHook } from '@testing-library/react-native';
import { useSiteCamera } from '../hooks/useSiteCamera';

const SITE: Site = { lat: 17, lng: 74, siteRadiusM: 300, alignmentPoints: [] };
const DEFAULT_BOUNDS = { southWest: { lat: 1, lng: 2 }, northEast: { lat: 3, lng: 4 } };

function renderCamera(initialSite: Site, isEditable: boolean) {
  return renderHook(
    (site: Site) => useSiteCamera({ site, isEditable, getDefaultBounds: () => DEFAULT_BOUNDS }),
    { initialProps: initialSite },
  );
}

test('useSiteCamera for a site without a location returns the default bounds', () => {
  const { result } = renderCamera({ ...SITE, lat: null, lng: null }, true);

  expect(result.current.bounds).toBe(DEFAULT_BOUNDS);
});

test('useSiteCamera keeps the identity of bounds for an equal site', () => {
  const { result, rerender } = renderCamera(SITE, false);
  const initialBounds = result.current.bounds;

  rerender({ ...SITE });

  expect(result.current.bounds).toBe(initialBounds);
});

test('useSiteCamera follows a pin that was not pressed', () => {
  const { result, rerender } = renderCamera(SITE, true);

  rerender({ ...SITE, lat: 19 });

  expect(result.current.bounds.southWest.lat).toBeCloseTo(18.9973, 4);
});

test('useSiteCamera keeps its bounds when the pin moves to a rounded press', () => {
  const { result, rerender } = renderCamera(SITE, true);
  const initialBounds = result.current.bounds;

  act(() => result.current.recordPress({ lat: 17.0020004, lng: 74 }));
  rerender({ ...SITE, lat: 17.002 });

  expect(result.current.bounds).toBe(initialBounds);
});

test('useSiteCamera keeps its bounds while an alignment is drawn', () => {
  const { result, rerender } = renderCamera(SITE, true);
  const initialBounds = result.current.bounds;

  rerender({ ...SITE, alignmentPoints: [{ lat: 17.1, lng: 74 }] });

  expect(result.current.bounds).toBe(initialBounds);
});
