import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** WCAG 2.2 AA, on whatever is showing. It takes about a second a scheme. */
export async function expectAccessible(page: Page, schemes: ('light' | 'dark')[] = ['light']) {
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']);
  const violations = async () =>
    (await axe.analyze()).violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
    );
  for (const colorScheme of schemes) {
    await page.emulateMedia({ colorScheme });
    // A screen that is still fading in has too little contrast.
    await expect
      .poll(violations, { message: `No axe violations in ${colorScheme}`, timeout: 20_000 })
      .toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });
}
