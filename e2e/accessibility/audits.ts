import type { Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '../../src/shared/constants/layout.config';

type Edge = 'top' | 'bottom' | 'left' | 'right';

/** Comes from `dev/preview/PreviewApp.tsx`. */
declare const preview: {
  readComponentProps(element: Element): {
    accessible?: boolean;
    hitSlop?: number | Partial<Record<Edge, number>>;
  };
};

/** Lists the controls that lack a role or a name, or whose touch target is too small. */
export function listControlViolations(page: Page) {
  return page.evaluate(minSize => {
    const getName = (node: Node): string => {
      if (!(node instanceof Element)) {
        return node.textContent ?? '';
      }
      return node.ariaHidden === 'true'
        ? ''
        : (node.ariaLabel ?? Array.from(node.childNodes, getName).join(' ').trim());
    };

    /** A phone adds `hitSlop`, up to the bounds of the nearest ancestor that clips its content. */
    const measureTarget = (element: Element) => {
      const { hitSlop = 0 } = preview.readComponentProps(element);
      let container = element.parentElement!;
      let content = element;
      while (getComputedStyle(container).overflow === 'visible' && container.parentElement) {
        content = container;
        container = container.parentElement;
      }
      const bounds = element.getBoundingClientRect();
      const isScrollView = getComputedStyle(container).overflow.includes('auto');
      const limits = (isScrollView ? content : container).getBoundingClientRect();
      const getSlop = (edge: Edge) =>
        Math.min(
          typeof hitSlop === 'number' ? hitSlop : (hitSlop[edge] ?? 0),
          Math.abs(limits[edge] - bounds[edge]),
        );
      return {
        width: Math.round(bounds.width + getSlop('left') + getSlop('right')),
        height: Math.round(bounds.height + getSlop('top') + getSlop('bottom')),
      };
    };

    return Array.from(document.querySelectorAll('[tabindex="0"], input, textarea'))
      .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .filter(element => preview.readComponentProps(element).accessible !== false)
      .flatMap(element => {
        const isInput = element.matches('input, textarea');
        const isInlineLink = getComputedStyle(element).display === 'inline';
        const name = getName(element);
        // A press anywhere in a text field's frame focuses its input.
        const frame = isInput ? element.parentElement?.closest('[tabindex="-1"]') : null;
        const { width, height } = measureTarget(frame ?? element);
        return [
          !name && `No name: ${element.outerHTML.slice(0, 120)}`,
          !isInput && !element.role && `No role: ${name}`,
          !isInlineLink &&
            Math.min(width, height) < minSize &&
            `Target of ${width} × ${height}: ${name}`,
        ].filter(violation => violation !== false);
      });
  }, MIN_TOUCH_TARGET);
}

/** Lists the texts and controls that extend sideways past their container, or have no width left. */
export function listClippedElements(page: Page) {
  return page.evaluate(() => {
    const isClipped = (element: Element) => {
      const { left, right, width } = element.getBoundingClientRect();
      let container = element.parentElement!;
      while (getComputedStyle(container).overflowX === 'visible' && container.parentElement) {
        container = container.parentElement;
      }
      const limits = container.getBoundingClientRect();
      const isOutside =
        getComputedStyle(container).overflowX !== 'auto' &&
        (left < limits.left - 1 || right > limits.right + 1);
      const isCollapsed =
        element.scrollWidth > width + 1 &&
        width < 2 * parseFloat(getComputedStyle(element).fontSize);
      return isOutside || isCollapsed;
    };

    return Array.from(document.querySelectorAll('[dir=auto]:not([role=img]), [tabindex="0"]'))
      .filter(element => element.checkVisibility() && isClipped(element))
      .map(element => `Clipped: ${element.ariaLabel ?? element.textContent}`);
  });
}
