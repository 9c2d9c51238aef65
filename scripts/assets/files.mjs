import fs from 'node:fs';
import path from 'node:path';

export const readPackage = (file, encoding = 'utf8') =>
  fs.readFileSync(new URL(`node_modules/${file}`, import.meta.url), encoding);

export const write = (file, content) => {
  const target = new URL(`../../${file}`, import.meta.url);
  fs.mkdirSync(path.dirname(target.pathname), { recursive: true });
  fs.writeFileSync(target, content);
};

export const writeJson = (file, value) =>
  write(file, `${JSON.stringify(value)}\n`);
