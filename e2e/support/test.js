const { test: base, expect } = require('@playwright/test');
const { openApp } = require('./app');

/** Every journey also proves that nothing threw and only LHMT was contacted. */
const test = base.extend({
  open: async ({ page }, provide) => {
    let app;
    await provide(async (options) => (app = await openApp(page, options)));
    expect(app.errors).toEqual([]);
    expect(app.strays).toEqual([]);
  },
});

module.exports = { expect, test };
