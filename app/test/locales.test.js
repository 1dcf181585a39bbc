import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { en } from '../locales/en';
import { es } from '../locales/es';

const ROOT = path.join(__dirname, '../..');
const read = (file) => readFileSync(path.join(ROOT, file), 'utf8');
const sourcesIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .map((file) => read(path.join(folder, file)))
    .join('\n');
const captures = (text, pattern) => [...new Set([...text.matchAll(pattern)].map(([, found]) => found))];

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const [english, spanish] = [en, es].map((tree) => new Map(flatten(tree)));
const keys = [...english.keys()];
const AREAS = Object.keys(en).join('|');
const exists = (key) => english.has(key) || (english.has(`${key}_one`) && english.has(`${key}_other`));

test('English and Spanish have the same keys, and each pair has the same placeholders', () => {
  const placeholders = (texts) =>
    Object.fromEntries([...texts].map(([key, text]) => [key, captures(text, /\{\{(\w+)/g).sort()]));
  expect(placeholders(spanish)).toEqual(placeholders(english));
  expect([...english, ...spanish].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('every key that the source names exists', () => {
  const source = sourcesIn('app/src');
  const named = captures(source, new RegExp(`'((?:${AREAS})\\.[\\w.]+)'`, 'g'));
  expect(named.length).toBeGreaterThan(300);
  const isGroup = (name) => keys.some((key) => key.startsWith(`${name}.`));
  expect(named.filter((name) => !exists(name) && !isGroup(name))).toEqual([]);

  // A key that is put together, such as `common.roles.${role}`, must fit at least one.
  const built = captures(source, new RegExp(`\`((?:${AREAS})\\.[^\`]*\\$\\{[^\`]+)\``, 'g'));
  const fits = (template) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '.+')}(_one|_other)?$`);
  expect(built.filter((template) => !keys.some((key) => fits(template).test(key)))).toEqual([]);
});

test('every error code of the server has a translation', () => {
  const codes = captures(read('server/src/errors.js'), /^ {2}(\w+): \[\s*\d{3},/gm);
  expect(codes).toContain('visit_closed');
  expect(codes.filter((code) => !exists(`errors.codes.${code}`))).toEqual([]);
});

test('every problem with a field has a translation', () => {
  const codes = captures(read('domain/src/schemas/problems.js'), /^ {2}(\w+):\s/gm);
  expect(codes).toContain('required');
  expect(codes.filter((code) => !exists(`errors.problems.${code}`) && !exists(`errors.codes.${code}`))).toEqual([]);
});
