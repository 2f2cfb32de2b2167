import type { Locator } from '@playwright/test';

const STEP_DISTANCE = 14;
const STEP_COUNT = 10;

/** Swipes with touch events, because a mouse drag selects text. */
export async function swipeLeft(row: Locator): Promise<void> {
  await row.scrollIntoViewIfNeeded();
  const box = await row.boundingBox();
  if (!box) throw new Error('swipeLeft requires a visible row');
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;

  const session = await row.page().context().newCDPSession(row.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const touchPoints = [{ x: x - step * STEP_DISTANCE, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
