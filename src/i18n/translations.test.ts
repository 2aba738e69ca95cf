import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import openApi from '../../server/openapi.json';
import {en} from './en';
import {fi} from './fi';
import {sv} from './sv';

const ROOT_DIRECTORY = join(__dirname, '../..');
const PLURAL_SUFFIX = /_(one|other)$/;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );
}

function readSources(directory, pattern) {
  return readdirSync(join(ROOT_DIRECTORY, directory), {recursive: true})
    .filter(path => pattern.test(path) && !path.includes('.test.'))
    .map(path => readFileSync(join(ROOT_DIRECTORY, directory, path), 'utf8'))
    .join('\n');
}

function findMatches(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

function mapPlaceholders(translation) {
  return Object.fromEntries(
    flattenTexts(translation).map(([key, text]) => [
      key,
      [...new Set(findMatches(text, /({{\w+}}|<\/?\w+>)/g))].sort(),
    ]),
  );
}

const appSource = readSources('src', /\.tsx?$/);
const keys = flattenTexts(en).map(([key]) => key.replace(PLURAL_SUFFIX, ''));
const AREA = `(?:${Object.keys(en).join('|')})`;
const literalKeys = findMatches(
  appSource,
  new RegExp(`['"](${AREA}\\.[\\w.]+)['"]`, 'g'),
);
/** A template such as `company.status.${status}` uses each key that it can produce, and their children. */
const keyPatterns = findMatches(
  appSource,
  new RegExp(`\`(${AREA}\\.[^\`]+)\``, 'g'),
).map(
  template => new RegExp(`^${template.replace(/\${[^}]+}/g, '\\w+')}(\\..+)?$`),
);
const fieldErrorCodes = findMatches(
  readSources('server/kyytitori/schemas', /typed_input\.py$/),
  /PydanticCustomError\(\s*"(\w+)"/g,
);

describe.each([
  ['Finnish', fi],
  ['Swedish', sv],
])('%s', (_, translation) => {
  test('has the keys and placeholders of English', () => {
    expect(mapPlaceholders(translation)).toEqual(mapPlaceholders(en));
  });

  test('has no empty text', () => {
    expect(flattenTexts(translation).filter(([, text]) => !text)).toEqual([]);
  });
});

test('every key in the source has a text', () => {
  expect(literalKeys.filter(key => !keys.includes(key))).toEqual([]);
});

test('every text is used', () => {
  const unusedKeys = keys.filter(
    key =>
      !literalKeys.includes(key) &&
      !keyPatterns.some(pattern => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

test('every API error code has a text', () => {
  const codes = openApi.components.schemas.ErrorBody.properties.code.enum;

  expect(codes.filter(code => !(code in en.errors))).toEqual([]);
});

test('every code of a refused field has a text', () => {
  expect(fieldErrorCodes).toContain('phone_invalid');
  expect(fieldErrorCodes.filter(code => !(code in en.errors))).toEqual([]);
});
