/** Drags a finger across an element, in steps, after holding it for `hold` ms. It lifts after `until`. */
const drag = async (page, locator, { dx = 0, dy = 0, hold = 0, until }) => {
  await locator.waitFor();
  // Rows take their places a moment after they appear.
  await page.waitForTimeout(800);
  const box = await locator.boundingBox();
  const from = { x: box.x + box.width * 0.8, y: box.y + box.height / 2 };
  const cdp = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', from);
  await page.waitForTimeout(hold);
  for (let step = 1; step <= 12; step++) {
    await touch('touchMove', {
      x: from.x + (dx * step) / 12,
      y: from.y + (dy * step) / 12,
    });
    await page.waitForTimeout(30);
  }
  await page.waitForTimeout(hold);
  await until?.();
  await touch('touchEnd');
};

module.exports = { drag };
