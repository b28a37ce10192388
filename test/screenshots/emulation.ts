/** What a phone does and a browser does not: the keyboard and the system text size. */
import type { Page } from '@playwright/test';

/** Covers the bottom of the screen, and ends the app above it as keyboard avoidance does. */
export function setKeyboardHeight(page: Page, height: number): Promise<void> {
  return page.getByTestId('app').evaluate((phone, keyboardHeight) => {
    phone.querySelector('#keyboard')?.remove();
    phone.style.boxSizing = 'border-box';
    phone.style.paddingBottom = `${keyboardHeight}px`;
    const keyboard = document.createElement('div');
    keyboard.id = 'keyboard';
    keyboard.style.cssText = `position: absolute; inset: auto 0 0; height: ${keyboardHeight}px; background: #9aa0aa`;
    phone.append(keyboard);
  }, height);
}

/** Scales the text. The tab bar, the progress ring and pictures limit their scale in the app. */
export function scaleText(page: Page, scale: number): Promise<void> {
  return page.getByTestId('app').evaluate((phone, textScale) => {
    const fixedSelector =
      '[role=tablist], [role=img], [aria-hidden=true], .picker';
    const sizes = [
      ...phone.querySelectorAll<HTMLElement>(
        '[dir=auto], [dir=auto] span, textarea, input',
      ),
    ]
      .filter(element => !element.closest(fixedSelector))
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `calc(${fontSize} * ${textScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${textScale})`;
    }
  }, scale);
}

/** Keeps toasts and loading states on screen, by dropping the timers that would end them. */
export async function dropLongTimers(page: Page): Promise<void> {
  await page.addInitScript({
    content: `{
      const setTimer = window.setTimeout;
      window.setTimeout = (handler, delayMs, ...args) => delayMs >= 2000 ? 0 : setTimer(handler, delayMs, ...args);
    }`,
  });
}
