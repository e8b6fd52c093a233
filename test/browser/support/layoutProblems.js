/** Runs in the page. Describes each visible text that is clipped, leaves its container or breaks inside a word. */
export function findTextProblems() {
  const TOLERANCE = 1.5;
  const WORD = /[\p{L}\d][\p{L}\d.,’']*/gu;

  function getRects(textNode, start, end) {
    const range = document.createRange();
    range.setStart(textNode, start);
    range.setEnd(textNode, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  const isScrollable = overflow => ['auto', 'scroll'].includes(overflow);

  /** Glyph boxes are taller than a tight line, so the vertical test uses the middle of each line. */
  function leavesContainer(textNode) {
    // A space at the end of a line can hang outside its box.
    const rects = [...textNode.data.matchAll(/\S+/g)].flatMap(
      ({ 0: run, index }) => getRects(textNode, index, index + run.length),
    );
    let checksWidth = true;
    let checksHeight = true;
    for (
      let element = textNode.parentElement;
      element;
      element = element.parentElement
    ) {
      const { display, overflowX, overflowY, transform } =
        getComputedStyle(element);
      const box = element.getBoundingClientRect();
      checksWidth &&= !isScrollable(overflowX);
      checksHeight &&= !isScrollable(overflowY);
      const isOutside = ({ left, right, top, bottom }) =>
        (checksWidth &&
          (left < box.left - TOLERANCE || right > box.right + TOLERANCE)) ||
        (checksHeight &&
          ((top + bottom) / 2 < box.top || (top + bottom) / 2 > box.bottom));
      if (
        !['inline', 'contents'].includes(display) &&
        box.width * box.height > 0 &&
        rects.some(isOutside)
      ) {
        return true;
      }
      // A swiped row is meant to leave the screen.
      checksWidth &&= new DOMMatrix(transform).m41 === 0;
    }
    return false;
  }

  const findBrokenWord = textNode =>
    [...textNode.data.matchAll(WORD)].find(({ 0: word, index }) => {
      const rects = getRects(textNode, index, index + word.length);
      return rects.some(({ top }) => Math.abs(top - rects[0].top) > TOLERANCE);
    })?.[0];

  const problems = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    const { parentElement } = textNode;
    if (
      parentElement.checkVisibility({ opacityProperty: true }) &&
      !parentElement.closest('[aria-hidden="true"]')
    ) {
      const brokenWord = findBrokenWord(textNode);
      if (leavesContainer(textNode)) {
        problems.push(`clipped: ${textNode.data}`);
      } else if (brokenWord) {
        problems.push(`broken word: ${brokenWord}`);
      }
    }
  }
  for (const input of document.querySelectorAll('input')) {
    // A long name scrolls within its field, but a number must be visible as a whole.
    const isNumber = /^[-−]?[\d.,]+$/.test(input.value);
    if (
      (isNumber && input.scrollWidth > input.clientWidth + TOLERANCE) ||
      input.scrollHeight > input.clientHeight + TOLERANCE
    ) {
      problems.push(`clipped input: ${input.value}`);
    }
  }
  return [...new Set(problems)];
}

/** Runs in the page. Describes each visible control that lacks a role or a label, or is too small for a thumb. */
export function findControlProblems() {
  const MIN_SIZE = 44;
  return [...document.querySelectorAll('[tabindex="0"], button, input')]
    .filter(
      control =>
        control.checkVisibility() && !control.closest('[aria-hidden="true"]'),
    )
    .filter(control => control.offsetWidth > 0 && control.offsetHeight > 0)
    .flatMap(control => {
      const label = control.getAttribute('aria-label');
      const description = label ?? control.textContent;
      return [
        !control.matches('[role], button, input') && `no role: ${description}`,
        !label && `no label: ${description}`,
        Math.min(control.offsetWidth, control.offsetHeight) < MIN_SIZE &&
          `too small: ${description}`,
      ].filter(Boolean);
    });
}
