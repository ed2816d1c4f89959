import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE_PX = 48;
/** react-native-web makes every enabled `Pressable` focusable. Leaflet draws the map's own controls. */
const CONTROL_SELECTOR =
  ':is(button, input, textarea, [tabindex="0"]):not([aria-hidden], .leaflet-container, .leaflet-container *):visible';

/** Describes each visible control that has no role, has no name, or is too small to tap. */
export async function listControlDefects(page: Page): Promise<string[]> {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll(elements =>
    elements.map(element => ({
      name: element.ariaLabel || element.textContent,
      hasRole: element.role !== null || element.matches('input, textarea'),
      width: Math.round(element.getBoundingClientRect().width),
      height: Math.round(element.getBoundingClientRect().height),
    })),
  );
  return controls
    .filter(
      ({ name, hasRole, width, height }) =>
        !name || !hasRole || Math.min(width, height) < MIN_TARGET_SIZE_PX,
    )
    .map(control => JSON.stringify(control));
}
