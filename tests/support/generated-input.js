import fc from 'fast-check';
import * as s from '../../server/core/schema.js';

const AWKWARD_TEXT = [
  ...['', ' ', 'a', 'tomato', "'; DROP TABLE users; --", '%_\\', 'a & b | !c:*', '<b>', '__proto__', 'constructor'],
  ...['{{count}} $t(x)', '١٥٠', '👩🏿‍🌾', '\u200b', 'İß', 'Africa/Nairobi', '07:30', '/media/none', '/pictures/../x.png'],
];
const DATES = ['2027-03-05', '2031-12-31', '0000-01-01', '9999-12-31', '2024-02-29'];
const TIMES = ['T10:00:00Z', 'T23:59:60Z', 'T00:00:00+23:59', 't10:00:00.123456789z', ' 10:00:00+03'];

export const BROKEN = fc.oneof(
  fc.constantFrom(
    null,
    true,
    -1,
    0,
    1.5,
    1e30,
    -1e30,
    2 ** 31,
    2 ** 53,
    '',
    'a\0b',
    '\ud800',
    'x'.repeat(70_000),
    [],
    {},
    [[]],
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

function text(schema, ids) {
  if (schema.pattern === s.id.pattern) return ids;
  if (schema.format === 'date') return fc.constantFrom(...DATES);
  if (schema.format === 'date-time')
    return fc.tuple(fc.constantFrom(...DATES), fc.constantFrom(...TIMES)).map((parts) => parts.join(''));
  if (schema.pattern && !schema.pattern.includes('\\p{Cs}')) return fc.stringMatching(new RegExp(schema.pattern));
  return fc.oneof(
    fc.constantFrom(...AWKWARD_TEXT, 'é'.repeat(Math.min(schema.maxLength ?? 10, 5000))),
    fc.string({ unit: 'grapheme', maxLength: Math.min(schema.maxLength ?? 10, 12) }),
  );
}

function number({ type, minimum = -1e30, maximum = 1e30 }) {
  const within = fc.double({ min: minimum, max: maximum, noNaN: true });
  const modest = fc.integer({ min: 0, max: 5 }).map((value) => Math.min(maximum, Math.max(minimum, value)));
  return fc.oneof(fc.constantFrom(minimum, maximum), modest, type === 'integer' ? within.map(Math.round) : within);
}

/** Values that match `schema`, edges included. Ids come from the arbitrary `ids`. */
export function validInput(schema, ids) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (choices) return fc.oneof(...choices.map((choice) => validInput(choice, ids)));
  if (Array.isArray(schema.type)) return fc.oneof(...schema.type.map((type) => validInput({ ...schema, type }, ids)));
  if (schema.type === 'null') return fc.constant(null);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'string') return text(schema, ids);
  if (schema.type === 'integer' || schema.type === 'number') return number(schema);
  if (schema.type === 'array') {
    const { minItems = 0, maxItems = 3 } = schema;
    return fc.array(validInput(schema.items, ids), {
      minLength: minItems,
      maxLength: Math.min(maxItems, minItems + 3),
    });
  }
  if (!schema.properties) return fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 1 }), { maxKeys: 3 });
  const fields = Object.entries(schema.properties).map(([name, field]) => [name, validInput(field, ids)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
}

/** A valid object with one field made wrong. */
export function brokenInput(schema, ids) {
  const names = Object.keys(schema.properties ?? {});
  if (names.length === 0) return BROKEN;
  return fc
    .tuple(validInput(schema, ids), fc.constantFrom(...names), BROKEN)
    .map(([value, name, broken]) => ({ ...value, [name]: broken }));
}
