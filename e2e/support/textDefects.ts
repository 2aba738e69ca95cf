import type {Page} from '@playwright/test';
import {en} from '../../src/i18n/en';
import {fi} from '../../src/i18n/fi';
import {sv} from '../../src/i18n/sv';

function listStrings(value: object | string): string[] {
  return typeof value === 'string'
    ? [value]
    : Object.values(value).flatMap(listStrings);
}

/** Runs in the browser, so it can use nothing else of this module. */
function inspectTexts(translations: string[]): string[] {
  const TOLERANCE_PX = 1;

  function getRectangles(node: Node, start: number, end: number): DOMRect[] {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  /** A run of characters with no space, hyphen, soft hyphen or slash must stay on one line. */
  function findBrokenWord(node: Text): string | undefined {
    const tokens = node.data.matchAll(/[^ \n\u00AD\-–—/]+/g);
    const emails = node.data.match(/\S+@\S+/g) ?? [];
    return [...tokens].find(({0: token, index}) => {
      // The rectangles of a character after a soft hyphen include the hyphen's.
      const first = getRectangles(node, index, index + 1).at(-1);
      const last = getRectangles(node, index, index + token.length).at(-1);
      const isWrapped =
        first && last && last.top > first.top + first.height / 2;
      return isWrapped && !emails.some(email => email.includes(token));
    })?.[0];
  }

  function isTruncated(element: HTMLElement): boolean {
    const {textOverflow, webkitLineClamp} = getComputedStyle(element);
    return (
      textOverflow === 'ellipsis' &&
      (webkitLineClamp === 'none'
        ? element.scrollWidth > element.clientWidth
        : element.scrollHeight >
          element.clientHeight + element.clientHeight / 4)
    );
  }

  /** Compares the text with each container, up to the first that scrolls horizontally. */
  function isOverflowing(element: HTMLElement): boolean {
    const text = element.getBoundingClientRect();
    let isPositioned = getComputedStyle(element).position === 'absolute';
    for (let box = element.parentElement; box; box = box.parentElement) {
      const {overflowX, position, display} = getComputedStyle(box);
      if (overflowX === 'auto' || overflowX === 'scroll') {
        return false;
      }
      const {left, right} = box.getBoundingClientRect();
      const isBoundary =
        overflowX === 'hidden' || (!isPositioned && display === 'flex');
      if (
        isBoundary &&
        (text.left < left - TOLERANCE_PX || text.right > right + TOLERANCE_PX)
      ) {
        return true;
      }
      isPositioned ||= position === 'absolute';
    }
    return false;
  }

  function findDefect(node: Text, element: HTMLElement): string | undefined {
    const text = node.data.replaceAll('\u00AD', '');
    const brokenWord = findBrokenWord(node);
    if (brokenWord) {
      return `"${brokenWord}" breaks with no hyphen in "${text}"`;
    }
    // Users' data may end in an ellipsis. The app's own text may not.
    if (isTruncated(element) && translations.includes(text)) {
      return `"${text}" is truncated`;
    }
    return isOverflowing(element)
      ? `"${text}" is wider than its container`
      : undefined;
  }

  const defects = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    // react-native-web renders an outermost <Text> as an element with `dir="auto"`.
    const element = node.parentElement?.closest<HTMLElement>('[dir="auto"]');
    const isInspected =
      element?.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      }) && !element.closest('[aria-hidden="true"], [data-map]');
    const defect = element && isInspected && findDefect(node, element);
    if (defect) {
      defects.add(defect);
    }
  }
  return [...defects];
}

/** Lists the texts of the current screen that break mid-word, overflow horizontally or are truncated. */
export function findTextDefects(page: Page): Promise<string[]> {
  return page.evaluate(inspectTexts, listStrings([en, fi, sv]));
}
