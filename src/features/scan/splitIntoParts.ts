/** Groups consecutive pages into as few parts as possible of at most `maxByteCount` each. */
export function splitIntoParts<Page extends { byteCount: number }>(
  pages: readonly Page[],
  maxByteCount: number,
): Page[][] {
  const parts: Page[][] = [];
  let partByteCount = 0;
  for (const page of pages) {
    const lastPart = parts.at(-1);
    if (lastPart && partByteCount + page.byteCount <= maxByteCount) {
      lastPart.push(page);
      partByteCount += page.byteCount;
    } else {
      parts.push([page]);
      partByteCount = page.byteCount;
    }
  }
  return parts;
}
