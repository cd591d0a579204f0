/** Runs in the page, so it refers to nothing outside itself. */
export function findLayoutProblems(): string[] {
  const MIN_TARGET_SIZE = 64;
  const TOLERANCE = 2;
  // An address or a typed run of letters may be wider than any line.
  const MAX_UNBROKEN_WORD_LENGTH = 14;
  const CONTROLS =
    '[role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], button, input, textarea';
  const problems: string[] = [];

  const isInApp = (element: Element) =>
    element.checkVisibility() && element.closest('#system-overlay, [aria-hidden=true]') === null;

  for (const control of document.body.querySelectorAll<HTMLElement>(CONTROLS)) {
    if (!isInApp(control)) continue;
    const name = control.getAttribute('aria-label')?.trim();
    const { offsetWidth: width, offsetHeight: height } = control;
    if (!name) problems.push(`no accessible name: "${control.textContent}"`);
    if (Math.min(width, height) < MIN_TARGET_SIZE)
      problems.push(`small target: "${name}" is ${width} x ${height}`);
  }

  function isClipped(text: DOMRect, parent: Element) {
    let canScrollX = false;
    let canScrollY = false;
    for (let element: Element | null = parent; element !== null; element = element.parentElement) {
      const style = getComputedStyle(element);
      if (style.display === 'contents') continue;
      canScrollX ||= style.overflowX === 'auto';
      canScrollY ||= style.overflowY === 'auto';
      const box = element.getBoundingClientRect();
      if (!canScrollX && Math.max(box.left - text.left, text.right - box.right) > TOLERANCE)
        return true;
      if (!canScrollY && Math.max(box.top - text.top, text.bottom - box.bottom) > TOLERANCE)
        return true;
      // A swiped row leaves its container on purpose, and a fixed element has none.
      if (style.position === 'fixed' || new DOMMatrix(style.transform).m41 < 0) return false;
    }
    return false;
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node !== null; node = walker.nextNode()) {
    const parent = node.parentElement!;
    if (!isInApp(parent) || parent.tagName === 'TEXTAREA') continue;
    for (const { 0: word, index } of node.textContent!.matchAll(/[^\s-]+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (isClipped(range.getBoundingClientRect(), parent))
        problems.push(`clipped text: "${word}"`);
      const isBroken = range.getClientRects().length > 1;
      if (isBroken && word.length <= MAX_UNBROKEN_WORD_LENGTH)
        problems.push(`broken word: "${word}"`);
    }
  }
  return problems;
}
