import type { Page } from '@playwright/test';

const TEXT_SCALE = 1.3;

/**
 * Emulates a phone's 130% text size on what is rendered now. Icons keep their size, as on a phone;
 * a text that limits its own scale grows too, because the page does not show that limit.
 */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate((scale) => {
    const elements = document.querySelectorAll<HTMLElement>(
      ':is([dir="auto"], [dir="auto"] :is(span, a), input, textarea):not([data-enlarged])',
    );
    // Read every size before writing one, so that no text inherits an enlarged size.
    const texts = Array.from(elements, (element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of texts) {
      if (/ionicons/i.test(fontFamily)) continue;
      // On a phone a tab's label shrinks to fit, which a browser cannot do.
      if (element.closest('[role="tablist"]')) continue;
      element.dataset.enlarged = '';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, TEXT_SCALE);
}
