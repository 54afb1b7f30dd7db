import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { getScreenshotPath, THEMES, type Variant, VIEWPORTS } from '../screenshots/variants';
import { expect, type Fixtures, test } from './fixtures';

/** Brings the app to one state of one screen, and waits until that state is visible. */
export type Scene = (fixtures: Fixtures & { page: Page }) => Promise<void>;

const LAYOUT_DELAY_MS = 400;

/** Set by `npm run screenshots`. Without it, a scene is an accessibility test. */
const screenshotVariants: Variant[] | null = JSON.parse(process.env.SCREENSHOT_VARIANTS ?? 'null');

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  const { theme, size, textScale = 1, language = 'en' } = variant;
  await page.setViewportSize(VIEWPORTS[size]);
  if (screenshotVariants) {
    await page.evaluate((value) => window.rollcallPreview.setLanguage(value), language);
    await page.evaluate((value) => window.rollcallPreview.setTextScale(value), textScale);
  }
  // Last, because Chromium drops the change event if a render reads the media query first.
  await page.emulateMedia({ colorScheme: theme });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function checkAccessibility(page: Page): Promise<void> {
  for (const theme of THEMES) {
    await applyVariant(page, { theme, size: 'medium' });
    // A transition in progress has low contrast, so a finding counts only if it persists.
    await expect.poll(() => listSeriousViolations(page), `axe, ${theme} theme`).toEqual([]);
  }
}

/** Declares the states of a feature's screens, for screenshots and for the accessibility test. */
export function defineScenes(feature: string, scenes: Record<string, Scene>): void {
  for (const [name, showScene] of Object.entries(scenes)) {
    test(`${feature}/${name}`, async ({ page, app, server }) => {
      await showScene({ page, app, server });
      if (!screenshotVariants) return checkAccessibility(page);
      await page.mouse.move(0, 0);
      for (const variant of screenshotVariants) {
        await applyVariant(page, variant);
        await expect(page.getByTestId('loading-base-map')).toHaveCount(0);
        await page.screenshot({ path: getScreenshotPath(feature, name, variant) });
      }
    });
  }
}
