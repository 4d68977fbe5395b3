import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { setTextScale } from './textScale';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 300;

const STANDARD = { width: 390, height: 844 };
const SMALL = { width: 320, height: 640 };

// The last variant is the one in which a scenario continues.
const VARIANTS = [
  { name: 'large-text', colorScheme: 'light', viewport: STANDARD, textScale: 2 },
  { name: 'light-320', colorScheme: 'light', viewport: SMALL, textScale: 1 },
  { name: 'dark-320', colorScheme: 'dark', viewport: SMALL, textScale: 1 },
  { name: 'dark-390', colorScheme: 'dark', viewport: STANDARD, textScale: 1 },
  { name: 'light-390', colorScheme: 'light', viewport: STANDARD, textScale: 1 }
] as const;

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // This rule is about scrolling with a browser's keyboard focus.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`)
    );
}

/** Saves the current screen in every variant, and checks it with axe in both colour schemes. */
export async function captureScreen(page: Page, screenName: string): Promise<void> {
  for (const { name, colorScheme, viewport, textScale } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    // The first pass changes the layout, which can add elements for the second to scale.
    for (let pass = 0; pass < 2; pass += 1) {
      await setTextScale(page, textScale);
      await page.waitForTimeout(LAYOUT_DELAY_MS * (textScale / 2));
    }
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${screenName}.png`) });
    if (viewport === STANDARD && textScale === 1) {
      expect.soft(await listSeriousViolations(page), `${screenName}, ${name}`).toEqual([]);
    }
  }
}
