const MINUTE = 60_000;

/** Opens a map for Kaunas. `prepare` runs before the first request. */
const openMap = async (open, view, options) => {
  const app = await open({ now: '2027-01-06T10:01:00Z', ...options });
  await app.start();
  await app.tap('tab-maps');
  await app.tap(`map-${view}`);
  return app;
};

/** The names drawn on the map, each with its box in the map's pixels. */
const labelsOn = (app) =>
  app
    .map()
    .locator('.text')
    .evaluateAll((texts) =>
      texts
        .filter((text) => text.textContent)
        .filter((text) => text.checkVisibility({ visibilityProperty: true }))
        .map((text) => ({
          text: text.textContent,
          ...text.getBoundingClientRect().toJSON(),
        }))
    );

// Positions are rounded, so neighbours may share a pixel.
const overlap = (a, b) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;

const overlapsAmong = (labels) =>
  labels.flatMap((label, index) =>
    labels
      .slice(index + 1)
      .filter((other) => overlap(label, other))
      .map((other) => `${label.text} / ${other.text}`)
  );

module.exports = { labelsOn, MINUTE, openMap, overlapsAmong };
