import {LIMITS} from '@hotar/core';

import openApi from '../../server/openapi.json';
import {i18n} from './i18n';
import {en} from './locales/en';
import {ro} from './locales/ro';

const PLURAL_SUFFIX = /_(one|few|other)$/;

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenEntries(value, `${prefix}${key}.`),
  );
}

const listVariables = text =>
  [...new Set([...text.matchAll(/{{\s*([\w.]+)/g)].map(match => match[1]))]
    .filter(name => name !== 'count')
    .sort();

const english = Object.fromEntries(flattenEntries(en));
const romanian = Object.fromEntries(flattenEntries(ro));
const isPluralKey = key =>
  key.endsWith('_other') && key.replace(PLURAL_SUFFIX, '_one') in english;

test('Romanian has every English key, and a few form for each plural', () => {
  const expectedKeys = Object.keys(english).flatMap(key =>
    isPluralKey(key) ? [key, key.replace(PLURAL_SUFFIX, '_few')] : [key],
  );

  expect(Object.keys(romanian).sort()).toEqual(expectedKeys.sort());
});

test('both languages use the same variables', () => {
  const mismatchedKeys = Object.keys(english).filter(
    key =>
      String(listVariables(english[key])) !==
      String(listVariables(romanian[key] ?? '')),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('every limit that a text names exists', () => {
  const unknownLimits = Object.values(english)
    .flatMap(listVariables)
    .filter(
      name =>
        name.startsWith('limits.') && !(name.slice('limits.'.length) in LIMITS),
    );

  expect(unknownLimits).toEqual([]);
});

test('every reason code of the server is translated', () => {
  const serverCodes = openApi.components.schemas.ErrorCode.enum;

  expect(serverCodes.filter(code => !(code in en.errors))).toEqual([]);
});

test('Romanian has no s or t with a cedilla', () => {
  expect(Object.values(romanian).filter(text => /[şţŞŢ]/.test(text))).toEqual(
    [],
  );
});

test.each([
  [1, '1 colț'],
  [2, '2 colțuri'],
  [20, '20 de colțuri'],
  [101, '101 colțuri'],
  [2000, '2.000 de colțuri'],
])('a Romanian count of %i reads "%s"', (count, expected) => {
  expect(i18n.t('common.cornerCount', {count, lng: 'ro'})).toBe(expected);
});
