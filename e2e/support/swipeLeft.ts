import type { Locator } from '@playwright/test';

const SWIPE_DISTANCE = 140;
const MOVE_STEP_COUNT = 10;

export async function swipeLeft(row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('swipeLeft requires a visible row');
  const { mouse } = row.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 - SWIPE_DISTANCE, box.y + box.height / 2, {
    steps: MOVE_STEP_COUNT,
  });
  await mouse.up();
}
