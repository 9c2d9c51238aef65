const { expect, test } = require('./support/test');
const { doubleTextSize, sampleAlerts, tour } = require('./support/tour');

const findFaults = async () => {
  const { violations } = await window.axe.run(
    { exclude: ['iframe'] },
    { iframes: false }
  );
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]')
    );
  const describe = (element) => element.dataset.testid ?? element.textContent;
  return {
    axe: violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
    smallTargets: shown(
      '[role=button], button, [role=tab], [role=radio], [role=switch], input'
    )
      .filter(
        ({ offsetWidth, offsetHeight }) =>
          Math.min(offsetWidth, offsetHeight) < 44
      )
      .map(describe),
    clipped: shown('[dir=auto]')
      .filter((text) => !text.closest('[data-testid=hourly-strip]'))
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        const isCut = text.scrollWidth > text.clientWidth + 1;
        return isCut || left < 0 || right > innerWidth + 1;
      })
      .map(describe),
  };
};

for (const [locale, colorScheme, width, large] of [
  ['en-GB', 'light', 390, false],
  ['lt-LT', 'dark', 320, true],
]) {
  test.describe(`${locale}, ${colorScheme}, ${width} wide${large ? ', text at 200%' : ''}`, () => {
    test.use({ locale, colorScheme, viewport: { width, height: 800 } });

    test('every live screen is accessible, unclipped and free of demo data', async ({
      open,
      page,
    }) => {
      if (large) await doubleTextSize(page);
      await page.addInitScript({
        path: require.resolve('axe-core/axe.min.js'),
      });
      const app = await open({
        prepare: ({ lhmt, time }) => {
          lhmt.alerts = sampleAlerts(time());
        },
      });
      await tour(app, async (name) => {
        await page.waitForTimeout(400);
        expect
          .soft(await page.evaluate(findFaults), name)
          .toEqual({ axe: [], smallTargets: [], clipped: [] });
        await expect(page.locator('#root')).not.toContainText(
          /Demo|undefined|NaN/
        );
      });
    });
  });
}
