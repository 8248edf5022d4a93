import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { describeTables } from '../../server/backup/tables.js';
import { PEOPLE } from '../../server/demo/people.js';
import { brokenInput, validInput } from '../support/generated-input.js';
import { listRoutes } from '../support/routes.js';
import { startTestServer } from '../support/server.js';

const SEED = Number(process.env.SEED ?? 2027);
const INPUTS_PER_ROUTE = Number(process.env.INPUTS_PER_ROUTE ?? 16);
const ENDS_THE_SESSION = [
  'POST /auth/sign-out',
  'DELETE /me',
  'DELETE /me/sessions/:id',
  'POST /moderation/users/:id/block',
];

const server = await startTestServer({ samples: true, env: { RATE_LIMITS: 'off' } });
after(server.stop);
const routes = await listRoutes(server.visitor);
const users = [];
for (const key of ['njeri', 'otieno', 'awa', 'grace']) users.push(await server.signIn(PEOPLE[key]));

/** The ids in each table, so that generated input reaches real rows and not only "not found". */
async function sampleIds() {
  const byTable = {};
  for (const { name, columns } of await describeTables(server.ctx.pool)) {
    if (!columns.some((column) => column.name === 'id' && column.type === 'uuid')) continue;
    const { rows } = await server.ctx.pool.query(`SELECT id FROM ${name} LIMIT 6`);
    if (rows.length > 0) byTable[name] = fc.constantFrom(...rows.map(({ id }) => id));
  }
  return byTable;
}

const idsByTable = await sampleIds();
const anyId = fc.oneof(fc.uuid(), fc.constantFrom(...users.map(({ id }) => id)), ...Object.values(idsByTable));

function requestsFor({ path, parameters, body }) {
  const schemaOf = (place) => {
    const own = parameters.filter((parameter) => parameter.in === place);
    return {
      type: 'object',
      properties: Object.fromEntries(own.map(({ name, schema }) => [name, schema])),
      required: own.filter(({ required }) => required).map(({ name }) => name),
    };
  };
  const mostlyValid = (schema) =>
    fc.oneof({ weight: 3, arbitrary: validInput(schema, anyId) }, brokenInput(schema, anyId));
  const [, noun = ''] = /(\w+)\/:id/.exec(path) ?? [];
  const ownIds = Object.entries(idsByTable).find(([table]) => table.endsWith(noun))?.[1];
  return fc.record({
    user: fc.constantFrom(...users),
    params: validInput(schemaOf('path'), anyId),
    ownId: ownIds ?? anyId,
    query: parameters.some((parameter) => parameter.in === 'query') ? mostlyValid(schemaOf('query')) : fc.constant({}),
    body: body ? mostlyValid(body) : fc.constant(undefined),
  });
}

function urlOf(path, { params, ownId, query }) {
  const filled = path.replace(/:(\w+)/g, (_, name) => (name === 'id' ? ownId : encodeURIComponent(params[name])));
  const pairs = Object.entries(query).map(([name, value]) => [
    name,
    (typeof value === 'object' ? JSON.stringify(value) : `${value}`).slice(0, 1000),
  ]);
  return `${filled}?${new URLSearchParams(pairs)}`;
}

test('no input made from a route’s schema, valid or broken, gives a server error', async () => {
  const faults = [];
  const endsLast = (route) => Number(ENDS_THE_SESSION.includes(route.name));
  for (const route of routes.toSorted((one, other) => endsLast(one) - endsLast(other))) {
    for (const input of fc.sample(requestsFor(route), { seed: SEED, numRuns: INPUTS_PER_ROUTE })) {
      const url = urlOf(route.path, input);
      const response = await input.user.request(route.method, url, input.body);
      const answer = await response.text();
      const isUnworded = !response.ok && /"message":"errors\./.test(answer);
      if (response.status >= 500 || isUnworded) {
        faults.push(`${route.method} ${url} ${JSON.stringify(input.body)} → ${answer}`.slice(0, 600));
      }
    }
  }
  assert.deepEqual(faults, []);
});

function unboundedIn(schema, where) {
  const types = [schema.type].flat();
  const isBounded =
    schema.enum ||
    ((!types.includes('string') || schema.maxLength || schema.format || /^\^[^*+]*\$$/.test(schema.pattern)) &&
      (!types.includes('array') || schema.maxItems) &&
      (!types.some((type) => type === 'number' || type === 'integer') ||
        (schema.minimum != null && schema.maximum != null)));
  const inner = Object.entries({
    ...schema.properties,
    ...schema.anyOf,
    ...schema.oneOf,
    ...(schema.items && { '[]': schema.items }),
  });
  return [...(isBounded ? [] : [where]), ...inner.flatMap(([name, part]) => unboundedIn(part, `${where}.${name}`))];
}

test('every string, list and number that a route takes is bounded', () => {
  const unbounded = routes.flatMap(({ name, body = {}, parameters }) => [
    ...unboundedIn(body, name),
    ...parameters.flatMap((parameter) => unboundedIn(parameter.schema, `${name} ${parameter.name}`)),
  ]);
  assert.deepEqual(unbounded, []);
});

// Each of these has a small fixed size, or is as long as what was asked.
const WHOLE_LISTS = ['GET /notification-prefs', 'POST /users/lookup'];

test('every list is paged', () => {
  const unpaged = routes
    .filter(({ result }) => result?.properties?.items && !result.properties.id)
    .filter(({ parameters }) => !parameters.some(({ name }) => name === 'cursor'))
    .map(({ name }) => name);
  assert.deepEqual(unpaged.toSorted(), WHOLE_LISTS.toSorted());
});
