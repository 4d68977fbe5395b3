import type { Page } from '@playwright/test';
import { WEEK_GRID_MAX_FONT_SCALE } from '../../src/components/timetable/gridMetrics';

/**
 * Emulates the phone's font scale, which a browser lacks, with React Native's
 * `maxFontSizeMultiplier` in the week grid and its `adjustsFontSizeToFit` on fitted text.
 */
export function setTextScale(page: Page, textScale: number): Promise<void> {
  return page.evaluate(
    ({ textScale, weekGridScale }) => {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync(`[data-scaled] {
        font-size: calc(var(--font-size) * var(--scale)) !important;
        line-height: calc(var(--line-height) * var(--scale)) !important;
      }`);
      document.adoptedStyleSheets = [];
      if (textScale === 1) return;

      const elements = [
        ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')
      ];
      for (const element of elements) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const isCapped = element.closest('[data-testid="week-grid"], [data-testid="week-strip"]');
        element.dataset.scaled = '';
        element.style.setProperty('--font-size', fontSize);
        element.style.setProperty(
          '--line-height',
          lineHeight === 'normal' ? `1.2 * ${fontSize}` : lineHeight
        );
        element.style.setProperty('--scale', String(isCapped ? weekGridScale : textScale));
      }
      document.adoptedStyleSheets = [sheet];

      for (const element of elements.filter(({ dataset }) => dataset.testid === 'fitted-text')) {
        for (
          let scale = textScale;
          scale > 0.5 && element.scrollWidth > element.clientWidth;
          scale -= 0.1
        ) {
          element.style.setProperty('--scale', String(scale - 0.15));
        }
      }
    },
    { textScale, weekGridScale: Math.min(textScale, WEEK_GRID_MAX_FONT_SCALE) }
  );
}
