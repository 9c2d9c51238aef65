// The project's files and programs, by paths from its root.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const { createRequire } = require('node:module');
const path = require('node:path');
const install = require('../../install');

const ROOT = path.resolve(__dirname, '../../..');
const BUILD_OUTPUT = /^(Pods|build|\.gradle|\.cxx|xcuserdata)$/;

const fromRoot = (file) => path.resolve(ROOT, file);
const exists = (file) => fs.existsSync(fromRoot(file));
const read = (file) => fs.readFileSync(fromRoot(file), 'utf8');

const filesIn = (folder, pattern, skipped = BUILD_OUTPUT) =>
  fs.readdirSync(fromRoot(folder), { withFileTypes: true }).flatMap((entry) => {
    const file = `${folder}/${entry.name}`;
    if (!entry.isDirectory()) return pattern.test(file) ? [file] : [];
    return skipped?.test(entry.name) ? [] : filesIn(file, pattern, skipped);
  });

/** Gives a program's output, or throws it. */
const run = (program, args) => {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    cwd: ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error?.code === 'ENOENT') {
    throw new Error(`${program} was not found: see docs/building.md`);
  }
  if (error) throw error;
  if (status !== 0) throw new Error(`${program} failed:\n${stdout}${stderr}`);
  return stdout;
};

const reactNative = (...args) =>
  run(process.execPath, [
    fromRoot('node_modules/react-native/cli.js'),
    ...args,
  ]);

const requireTool = (name) =>
  createRequire(path.join(install('scripts/tools'), 'package.json'))(name);

/** The texts of the nodes that an XPath selects. */
const xmlValues = (file, xpath) => {
  const query = (expression) =>
    run('xmllint', ['--nonet', '--xpath', expression, file]).trim();
  return Array.from({ length: Number(query(`count(${xpath})`)) }, (_, index) =>
    query(`string((${xpath})[${index + 1}])`)
  );
};

const missingFrom = (list, wanted) =>
  wanted.filter((item) => !list.includes(item));

module.exports = {
  exists,
  filesIn,
  fromRoot,
  missingFrom,
  reactNative,
  read,
  requireTool,
  run,
  xmlValues,
};
