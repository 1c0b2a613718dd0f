import type { Page } from 'playwright-core';
import { openSession, type Preview, type SessionOptions } from '../../dev/preview/previewSession';
import type { Scenario } from './scenario';

/** Longer than the app's entry animations. */
const ANIMATION_TIMEOUT_MS = 600;

export interface Variant extends Pick<SessionOptions, 'phone' | 'theme' | 'language'> {
  hasLargeText?: boolean;
}

export const VARIANTS: Record<string, Variant> = {
  'dark-tr': {},
  'light-en': { theme: 'light', language: 'en' },
  'small-phone': { phone: 'small', theme: 'light' },
  'large-text': { hasLargeText: true },
};

/** A browser has no system font scale. This applies 200% to the rendered text, with the limits of `AppText`. */
async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(() => {
    const metrics = [...document.querySelectorAll<HTMLElement>('[dir], input')].flatMap((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return fontFamily.includes('Archivo')
        ? [{ element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) }]
        : [];
    });
    for (const { element, fontSize, lineHeight } of metrics) {
      const scale = fontSize >= 28 || fontSize < 12 ? 1.2 : 2;
      Object.assign(element.style, {
        fontSize: `${fontSize * scale}px`,
        lineHeight: `${lineHeight * scale}px`,
      });
    }
  });
}

/** Writes the image even when the state is not reached, and then rejects. Console errors reject too. */
export async function captureScenario(
  preview: Preview,
  scenario: Scenario,
  variant: Variant,
  outputPath: string,
): Promise<void> {
  const session = await openSession(preview, { ...variant, ...scenario });
  try {
    await scenario.reachState(session);
    if (variant.hasLargeText) await enlargeText(session.page);
    await session.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  } finally {
    await session.page.screenshot({ path: outputPath });
    await session.close();
  }
  if (session.consoleErrors.length > 0)
    throw new Error(`Console errors: ${session.consoleErrors.join('\n')}`);
}
