import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { createI18n } from '@/i18n/i18n';

import { openApp } from '../e2e/support/openApp';

const OUTPUT_DIRECTORY = 'screenshots';
const LAYOUT_DELAY_MS = 500;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

// These rules concern a web page's structure and keyboard scrolling, which a phone screen lacks.
const WEB_ONLY_RULES = [
  'region',
  'landmark-one-main',
  'page-has-heading-one',
  'scrollable-region-focusable',
];

async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('[data-testid=developer-menu]')
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

async function captureVariants(page, filePrefix) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${filePrefix}.${colorScheme}.${viewport.width}.png`,
        style: '[data-testid=developer-menu] { display: none }',
      });
    }
    await page.setViewportSize(VIEWPORTS[0]);
    expect
      .soft(await listAccessibilityViolations(page), `${filePrefix}.${colorScheme}`)
      .toEqual([]);
  }
}

/**
 * Runs `steps` once in each language. Each call of `capture(name)` saves the screen in both themes
 * and widths and checks it with axe. `options` are those of openApp.
 */
export function defineScene(title, options, steps) {
  for (const language of ['en', 'ja']) {
    test(`${title} (${language})`, async ({ page }) => {
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await openApp(page, { ...options, language });
      await steps({
        page,
        language,
        t: createI18n(language).t,
        tap: (name, role = 'button') => page.getByRole(role, { name }).first().click(),
        capture: (name) => captureVariants(page, `${name}.${language}`),
      });
    });
  }
}
