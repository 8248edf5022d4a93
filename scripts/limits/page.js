import { readdir } from 'node:fs/promises';
import { DAY, HOUR, MINUTE, SECOND } from '../../domain/durations.js';
import { WORDS } from './words.js';

export const PAGE_FILE = new URL('../../docs/limits.md', import.meta.url);
const FOLDER = new URL('../../domain/limits/', import.meta.url);

const HEAD = `# Limits

\`npm run docs:limits\` writes this page from \`domain/limits/\`, which the app and the server share. To change a limit,
change it there and build the app again. \`UPLOAD_QUOTA_MB\` and \`CODES_PER_DAY\` are settings: see
[operations.md](operations.md).

Past a limit, a field gets a 400 that names it, a body or file a 413, a count a 409, and a rate a 429 with
\`Retry-After\`. An oversized frame closes its socket with 1009. A rate is for one user unless it says otherwise, and is
counted across all nodes unless it says "on each node".

| Area | What | Limit | Name |
| --- | --- | --- | --- |
`;

const figure = (value) => value.toLocaleString('en');

/** In the largest of these `[size, one, many]` units that divides it. */
function inUnits(value, units) {
  const [size, one, many = one] = units.find(([size]) => value % size === 0);
  return `${figure(value / size)} ${value === size ? one : many}`;
}

const TIMES = Object.entries({ day: DAY, hour: HOUR, minute: MINUTE, second: SECOND }).map(([name, ms]) => [
  ms,
  name,
  `${name}s`,
]);
const SIZES = [
  [2 ** 20, 'MiB'],
  [1e6, 'MB'],
  [2 ** 10, 'KiB'],
  [1, 'bytes'],
];

const lasting = (ms) => (value) => inUnits(value * ms, TIMES);
const counted = (unit) => (value) => `${figure(value)} ${unit}`;

const UNITS = Object.entries({
  Length: counted('characters'),
  Side: counted('pixels'),
  Km: counted('km'),
  Bytes: (value) => inUnits(value, SIZES),
  Ms: lasting(1),
  Within: lasting(1),
  Seconds: lasting(SECOND),
  Minutes: lasting(MINUTE),
  Hours: lasting(HOUR),
  Days: lasting(DAY),
});

function describe(name, value) {
  if (value.points)
    return `${figure(value.points)} in ${lasting(SECOND)(value.seconds)}${value.isPerNode ? ', on each node' : ''}`;
  const [, write = figure] = UNITS.find(([ending]) => name.endsWith(ending)) ?? [];
  return write(value);
}

const flatten = (limits) =>
  Object.entries(limits).flatMap(([name, value]) =>
    typeof value === 'object' && !value.points
      ? flatten(value).map(([inner, each]) => [`${name}.${inner}`, each])
      : [[name, value]],
  );

const namesIn = (groups) => groups.flatMap(([group, entries]) => entries.map(([name]) => `${group}.${name}`));

/** The text of docs/limits.md. It throws if a limit has no words, or words have no limit. */
export async function limitsPage() {
  const files = await Promise.all((await readdir(FOLDER)).map((file) => import(new URL(file, FOLDER))));
  const limits = new Map(files.flatMap(Object.entries).map(([group, values]) => [group, flatten(values)]));

  const declared = namesIn([...limits]);
  const worded = namesIn(Object.entries(WORDS).map(([group, [, words]]) => [group, Object.entries(words)]));
  const unmatched = [...declared, ...worded].filter((name) => declared.includes(name) !== worded.includes(name));
  if (unmatched.length > 0)
    throw new Error(`domain/limits/ and scripts/limits/words.js differ in ${unmatched.join(', ')}`);

  const rows = Object.entries(WORDS).flatMap(([group, [area, words]]) =>
    limits.get(group).map(([name, value]) => `| ${area} | ${words[name]} | ${describe(name, value)} | \`${name}\` |\n`),
  );
  return HEAD + rows.join('');
}
