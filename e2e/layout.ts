import { expect } from "@playwright/test";

/** Runs in the page. Lists the text that leaves the window or its box, or that lies over other text. */
function findFaults() {
  const faults = [];
  const lines = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { data: words, parentElement: element } = walker.currentNode as Text;
    if (!words.trim() || !element.checkVisibility({ opacityProperty: true })) continue;
    const range = document.createRange();
    range.selectNode(walker.currentNode);
    for (const { left, right, top, bottom } of range.getClientRects()) {
      // A line's box is taller than its letters.
      const margin = (bottom - top) / 5;
      const line = { words, left: left + 1, right: right - 1, top: top + margin, bottom: bottom - margin };
      for (let box = element; box && line.top < line.bottom; box = box.parentElement) {
        const { overflowY, display } = getComputedStyle(box);
        if (display === "inline" || display === "contents") continue;
        const edges = box.getBoundingClientRect();
        // Trailing spaces hang over the edge of the text's own box.
        if (box !== element && (line.left < edges.left - margin || line.right > edges.right + 2 * margin))
          faults.push(`Sticks out: ${words}`);
        if (overflowY === "hidden" && (line.top < edges.top || line.bottom > edges.bottom))
          faults.push(`Cut off: ${words}`);
        if (overflowY === "auto")
          Object.assign(line, {
            top: Math.max(line.top, edges.top),
            bottom: Math.min(line.bottom, edges.bottom),
          });
      }
      if (line.top >= line.bottom) continue;
      const under = lines.find(
        (other) =>
          other.left < line.right &&
          line.left < other.right &&
          other.top < line.bottom &&
          line.top < other.bottom,
      );
      if (under) faults.push(`Overlaps: ${words} / ${under.words}`);
      lines.push(line);
    }
  }
  return [...new Set(faults)];
}

/** Checks the screen as it is, and again in a window tall enough to hold what scrolls. */
export async function expectNothingClipped(page, name) {
  const size = page.viewportSize();
  for (const height of [4000, size.height]) {
    await page.setViewportSize({ ...size, height });
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(findFaults), { message: name, timeout: 3000 })
      .toEqual([]);
  }
}
