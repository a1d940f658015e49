import { Dimensions } from 'react-native';
import type { TextProps } from 'react-native';

import { browser } from './browser';
import type { BrowserElement } from './browser';
import { readComponentProps } from './componentProps';

/** react-native-web sets `dir` on each `TextInput` and each outermost `Text`. */
const TEXT_SELECTOR = '[dir="auto"]';

let fontScale = 1;

function readMaxMultiplier(element: BrowserElement): number {
  const props: TextProps = readComponentProps(element.closest(TEXT_SELECTOR));
  return props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || Infinity;
}

/** Makes the size of each new or restyled text depend on the CSS variable `--font-scale`. */
function scaleNewText() {
  const measurements = [
    ...browser.document.querySelectorAll(`${TEXT_SELECTOR}, ${TEXT_SELECTOR} *`),
  ]
    .filter(element => !element.style.fontSize.startsWith('calc'))
    .map(element => {
      const { fontSize, lineHeight } = browser.getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
  for (const { element, fontSize, lineHeight } of measurements) {
    const multiplier = `min(var(--font-scale), ${readMaxMultiplier(element)})`;
    element.style.setProperty('font-size', `calc(${fontSize} * ${multiplier})`);
    element.style.setProperty('line-height', `calc(${lineHeight} * ${multiplier})`);
  }
}

/** Stands in for the phone's text size setting. Returns the function that changes it. */
export function createFontScaleSetting() {
  const observer = new browser.MutationObserver(scaleNewText);
  // This listener precedes the app's, so `useWindowDimensions` reports the scale.
  Dimensions.addEventListener('change', () =>
    Object.assign(Dimensions.get('window'), { fontScale }),
  );

  return function setFontScale(scale: number) {
    fontScale = scale;
    browser.document.body.style.setProperty('--font-scale', String(scale));
    scaleNewText();
    observer.observe(browser.document.body, {
      childList: true,
      attributeFilter: ['style'],
      subtree: true,
    });
    browser.visualViewport.dispatchEvent(new browser.Event('resize'));
  };
}
