/**
 * Runs in the page, so it is self-contained. Lists the words that are outside the screen, cut off by an
 * ancestor or split across lines. The viewport must be as tall as the content.
 */
export function findTextDefects(): string[] {
  const TOLERANCE_PX = 1;
  // A line may end after a hyphen, a dash or a slash.
  const WORD_PATTERN = /[^\s\-–/]+/g;

  function isClipped(word: DOMRect, element: Element | null): boolean {
    if (!element) {
      return false;
    }
    const bounds = element.getBoundingClientRect();
    const isOutside =
      word.left < bounds.left - TOLERANCE_PX ||
      word.right > bounds.right + TOLERANCE_PX ||
      word.top < bounds.top - TOLERANCE_PX ||
      word.bottom > bounds.bottom + TOLERANCE_PX;
    return (
      (isOutside && getComputedStyle(element).overflow !== 'visible') ||
      isClipped(word, element.parentElement)
    );
  }

  const defects: string[] = [];
  const walker = document.createTreeWalker(
    document.querySelector('main')!,
    NodeFilter.SHOW_TEXT,
  );
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement!;
    if (element.closest('[inert]') || !element.checkVisibility()) {
      continue;
    }
    for (const { 0: word, index } of node.textContent!.matchAll(WORD_PATTERN)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (range.getClientRects().length > 1) {
        defects.push(`"${word}" is split across lines`);
      } else if (isClipped(range.getBoundingClientRect(), element)) {
        defects.push(`"${word}" is clipped`);
      }
    }
  }
  return defects;
}
