const { execSync } = require('node:child_process');

const SUMMARY_URL = 'https://summary.example/v1';

/** The live build, the same with a summary endpoint, and the demo. */
const build = (names = ['web', 'summary', 'demo']) => {
  for (const name of names) {
    execSync(
      `npx vite build --logLevel error --mode ${name} --outDir ../.cache/builds/${name}`,
      {
        stdio: ['ignore', 2, 2],
        env: {
          ...process.env,
          SUMMARY_URL: name === 'summary' ? SUMMARY_URL : '',
        },
      }
    );
  }
};

module.exports = { build, SUMMARY_URL };
