import fc from 'fast-check';
import { z } from 'zod';
import { Verbatim } from '@ride/test-kit/raw-request';

type Schema = z.core.JSONSchema.JSONSchema;
export type Path = (string | number)[];

export const seed = Number(process.env.BAD_INPUT_SEED ?? 1);
/** Generated values for each field, beside those that every field gets. */
export const runs = Number(process.env.BAD_INPUT_RUNS ?? 3);

const DEPTH = 15_000;
const deeplyNested = new Verbatim('['.repeat(DEPTH) + ']'.repeat(DEPTH), '%5B'.repeat(2000));

/** What databases and parsers most often choke on. `undefined` leaves the field out. */
export const alwaysTried = [undefined, 'a\0b', new Verbatim('"a\\ud800"', 'a%ED%A0%80'), 2 ** 53 + 2];

const oddValue = fc.oneof(
  fc.constantFrom(null, true, [], {}, [[]], ['a', 'b'], { toString: 1 }, deeplyNested),
  fc.constantFrom(-1, -0, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, 5e-324, new Verbatim('1e999', '1e999')),
  fc.constantFrom('', ' ', '\n', '%', '_', "'", '"', '\\', '$1', 'NaN', '__proto__', 'constructor'),
  fc.constantFrom(
    '\u202E',
    '\u0301'.repeat(40),
    'ß'.repeat(16),
    '\uFDFA'.repeat(16),
    '😀'.repeat(20),
    'x'.repeat(9000),
  ),
  // Cursors and dates.
  fc.constantFrom(
    ':',
    '1:',
    '-0:a',
    '999999999999999:z',
    '9'.repeat(20) + ':a',
    '1.5:a',
    '0000-01-01',
    '9999-12-31',
  ),
  fc.constant(new Verbatim('{"__proto__":{"isOperator":true}}', '%zz')),
  fc.uuid(),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

function between(minimum = -Number.MAX_VALUE, maximum = Number.MAX_VALUE, isWhole: boolean) {
  const inside = isWhole
    ? fc.integer({ min: minimum, max: maximum })
    : fc.double({ min: minimum, max: maximum, noNaN: true });
  return fc.oneof(fc.constantFrom(minimum, maximum), inside);
}

function fittingText({ pattern, minLength = 0, maxLength = 100 }: Schema) {
  // fast-check can't follow a look-ahead.
  if (pattern && !pattern.includes('(?=')) return fc.stringMatching(new RegExp(pattern));
  const longest = fc
    .constantFrom('x', 'ß', '\uFDFA', 'a ')
    .map((unit) => unit.repeat(maxLength).slice(0, maxLength));
  return fc.oneof(longest, fc.string({ unit: 'binary', minLength, maxLength }));
}

/** Values that a schema allows, leaning towards its edges. */
export function fitting(schema: Schema): fc.Arbitrary<unknown> {
  const { type, properties = {}, required, items, minimum, maximum, maxItems } = schema;
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(fitting));
  if (schema.enum || schema.const !== undefined) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (type === 'string') return fittingText(schema);
  if (type === 'number' || type === 'integer') return between(minimum, maximum, type === 'integer');
  if (type === 'boolean') return fc.boolean();
  if (type === 'array') return fc.array(fitting(items as Schema), { maxLength: maxItems, size: 'max' });
  if (type !== 'object') return fc.constant(null);
  // A made-up revision would only get the request refused.
  const fields = Object.entries(properties)
    .filter(([name]) => name !== 'seen')
    .map(([name, field]) => [name, fitting(field as Schema)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: required ?? [], noNullPrototype: true });
}

export const inputSchemaOf = (input: z.ZodType) =>
  z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' }) as Schema;

/** For a route outside the contract, whose fields are all text. */
export const textFields = (names: string[]) =>
  inputSchemaOf(z.object(Object.fromEntries(names.map((name) => [name, z.string()]))));

/** Every field of a schema, nested ones included. */
function fieldsOf(schema: Schema, path: Path = []): [Path, Schema][] {
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    ...children.flatMap(([name, child]) => [[[...path, name], child], ...fieldsOf(child, [...path, name])]),
    ...(schema.anyOf ?? schema.oneOf ?? []).flatMap((choice) => fieldsOf(choice, path)),
  ] as [Path, Schema][];
}

/** For each field, values to put there while the rest of the request stays good. */
export function changesFor(schema: Schema, name: string): { path: Path; value: unknown }[] {
  return fieldsOf(schema).flatMap(([path, field]) => {
    // Each field gets other values, and the same ones on every run.
    const ownSeed = [...`${name}${path}`].reduce(
      (hash, letter) => (hash * 31 + letter.charCodeAt(0)) | 0,
      seed,
    );
    const values = fc.sample(fc.oneof(oddValue, fitting(field)), { seed: ownSeed, numRuns: runs });
    return [...alwaysTried, ...values].map((value) => ({ path, value }));
  });
}

export function withValue(input, [name, ...rest]: Path, value: unknown) {
  const copy = typeof name === 'number' ? [...(input ?? [])] : { ...input };
  copy[name] = rest.length > 0 ? withValue(copy[name], rest, value) : value;
  return copy;
}
