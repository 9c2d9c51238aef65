const { execSync } = require('node:child_process');

/** Chromium from CHROMIUM or the PATH, kept from calling home. */
const launchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    execSync(
      'command -v chromium || command -v chromium-browser || command -v google-chrome'
    )
      .toString()
      .trim(),
  args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND'],
};

module.exports = { launchOptions };
