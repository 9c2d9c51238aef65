// Runs a module of the app's code on Node and on the Hermes VM.
const { execFileSync, spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const babel = require('@babel/core');
const esbuild = require('esbuild');
const install = require('./install');

const ROOT = path.resolve(__dirname, '..');
const BINARIES = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/** The VM's path, or null where it cannot run: it is built for x64 only. */
const findHermes = () => {
  const file = BINARIES[process.platform];
  if (!file) return null;
  const tools = install('scripts/tools');
  const binary = path.join(tools, 'node_modules/hermes-engine-cli', file);
  return spawnSync(binary, ['--version']).status === 0 ? binary : null;
};

const bundle = (file) =>
  esbuild.buildSync({
    entryPoints: [file],
    tsconfig: path.join(ROOT, 'tsconfig.json'),
    bundle: true,
    write: false,
    globalName: 'program',
    mainFields: ['module', 'main'],
    define: { global: 'globalThis' },
  }).outputFiles[0].text;

// This VM is older than the app's: it has no classes and no per-iteration `let`.
const lower = (code) =>
  babel.transformSync(code, {
    cwd: ROOT,
    configFile: false,
    sourceType: 'script',
    compact: false,
    presets: [
      [
        '@babel/preset-env',
        { exclude: ['transform-typeof-symbol', 'transform-for-of'] },
      ],
    ],
  }).code;

/** Gives a function that calls the program's `run` with JSON, and reads JSON. */
const runner = (binary, flags, code, print) => (input) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'giedra-'));
  const file = path.join(folder, 'program.js');
  const argument = `JSON.parse(${JSON.stringify(JSON.stringify(input))})`;
  try {
    fs.writeFileSync(
      file,
      `${code}\n${print}(JSON.stringify(program.run(${argument})));`
    );
    return JSON.parse(
      execFileSync(binary, [...flags, file], {
        encoding: 'utf8',
        maxBuffer: Infinity,
        stdio: ['ignore', 'pipe', 'inherit'],
      })
    );
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
};

/** `file` exports `run(input)`. `hermes` is null where the VM cannot run. */
const enginesFor = (file) => {
  const code = bundle(file);
  const hermes = findHermes();
  return {
    node: runner(process.execPath, [], code, 'console.log'),
    hermes: hermes && runner(hermes, ['-O', '-w'], lower(code), 'print'),
  };
};

const NO_HERMES = `The Hermes VM does not run on ${process.platform} ${process.arch}.`;

module.exports = { enginesFor, NO_HERMES };
