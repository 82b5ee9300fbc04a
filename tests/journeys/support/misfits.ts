import type { Page } from "@playwright/test";

/** Text that runs off the screen, is cut short, or breaks in the middle of a word. */
export function misfits(page: Page) {
  return page.evaluate(() => {
    const found: string[] = [];
    const range = document.createRange();
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const slides = (box) => box && (getComputedStyle(box).overflowX === "auto" || slides(box.parentElement));
    while (texts.nextNode()) {
      const text = texts.currentNode as Text;
      const box = text.parentElement!;
      if (!box.checkVisibility() || box.closest("textarea, [inert]")) continue;
      range.selectNodeContents(text);
      const { left, right } = range.getBoundingClientRect();
      if ((left < 0 || right > innerWidth) && !slides(box)) found.push(`Off the screen: ${text.data}`);
      if (box.scrollWidth > box.clientWidth + 1) found.push(`Cut short: ${text.data}`);
      // Addresses and codes may be longer than a line.
      if (/@|\S{25}/.test(text.data)) continue;
      for (const { 0: word, index } of text.data.matchAll(/[\p{L}\d,.]{2,}/gu)) {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        if ([...range.getClientRects()].filter(({ width }) => width > 0).length > 1) found.push(`Broken: ${word}`);
      }
    }
    return found;
  });
}
