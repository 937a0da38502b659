/**
 * Runs in the page, and lists what is too small to tap, cut off or broken in two.
 * What people wrote may end in an ellipsis; `ownTexts`, the app's messages, may not.
 */
export function layoutFaults(ownTexts: string[]): string[] {
  const smallestTarget = 44;
  const longestWholeWord = 16;
  const faults: string[] = [];
  const front = [...document.querySelectorAll('body, [role=dialog]')].at(-1)!;
  const isShown = (element: Element): boolean =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden=true], .leaflet-control-attribution');

  if (document.documentElement.scrollWidth > innerWidth) faults.push('The page scrolls sideways');

  const controls = 'button, input, textarea, [role=button], [role=radio], [role=tab]';
  for (const control of front.querySelectorAll(`${controls}, [role=checkbox], [role=switch]`)) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.round(Math.min(width, height)) < smallestTarget) {
      const name = control.ariaLabel ?? control.textContent;
      faults.push(`Target of ${Math.round(width)}×${Math.round(height)}: ${name}`);
    }
  }

  function isCutOff(element: Element, box: DOMRect, text: string): boolean {
    let scrollsDown = false;
    for (let frame: Element | null = element; frame; frame = frame.parentElement) {
      const { overflowX, overflowY, textOverflow } = getComputedStyle(frame);
      if (overflowX === 'auto' && overflowY === 'hidden') return false;
      if (overflowX === 'visible') continue;
      scrollsDown ||= overflowY === 'auto';
      const edge = frame.getBoundingClientRect();
      const spills =
        box.left < edge.left - 1 ||
        box.right > edge.right + 1 ||
        (!scrollsDown && box.bottom > edge.bottom + 3);
      if (spills) return textOverflow !== 'ellipsis' || ownTexts.includes(text);
    }
    return false;
  }

  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const text = node.textContent ?? '';
    if (!isShown(node.parentElement!) || node.parentElement!.closest('textarea')) continue;
    range.selectNodeContents(node);
    if (text.trim() && isCutOff(node.parentElement!, range.getBoundingClientRect(), text))
      faults.push(`Cut off: ${text}`);

    for (const { 0: word, index } of text.matchAll(/\+62[\d\s\-\u2011]+\d|\w[\w.,]*\w/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (lines.size > 1 && (word.length <= longestWholeWord || word.startsWith('+')))
        faults.push(`Broken across lines: ${word}`);
    }
  }
  return faults;
}
