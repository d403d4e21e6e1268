import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const MIN_TARGET_SIZE = 48;

export async function findAxeViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    // Keyboard scrolling is a concern of browsers, not of phones.
    .disableRules(['scrollable-region-focusable'])
    // The stand-in map is not part of the app.
    .exclude('.leaflet-container')
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 240)}`),
  );
}

/** Lists the visible controls that are smaller than a thumb. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(minSize => {
    const selector =
      'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]';
    return [...document.querySelectorAll<HTMLElement>(selector)]
      .filter(
        element =>
          element.checkVisibility() && !element.closest('.leaflet-container'),
      )
      .filter(
        element =>
          Math.min(element.offsetWidth, element.offsetHeight) < minSize,
      )
      .map(
        element =>
          `${element.offsetWidth} × ${element.offsetHeight}: ${element.ariaLabel ?? element.textContent}`,
      );
  }, MIN_TARGET_SIZE);
}
