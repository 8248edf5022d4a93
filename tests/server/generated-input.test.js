import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { describeTables } from '../../server/backup/tables.js';
import { PEOPLE } from '../../server/demo/people.js';
import { watchFrames } from '../support/frames.js';
import { BROKEN, brokenInput, validInput } from '../support/generated-input.js';
import { listRoutes } from '../support/routes.js';
import { startTestServer } from '../support/server.js';
import { ACCESS_TABLE, pathOf, rowsOf } from './access-table.js';
import { createCast } from './access-table/people.js';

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
const { events, sendAndWait } = watchFrames(server);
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

const sample = (arbitrary, numRuns = INPUTS_PER_ROUTE) => fc.sample(arbitrary, { seed: SEED, numRuns });
const mostlyValid = (schema) =>
  fc.oneof({ weight: 3, arbitrary: validInput(schema, anyId) }, brokenInput(schema, anyId));

function schemaOf({ parameters }, place) {
  const own = parameters.filter((parameter) => parameter.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(own.map(({ name, schema }) => [name, schema])),
    required: own.filter(({ required }) => required).map(({ name }) => name),
  };
}

const hasQuery = ({ parameters }) => parameters.some((parameter) => parameter.in === 'query');

function requestsFor(route) {
  const [, noun = ''] = /(\w+)\/:id/.exec(route.path) ?? [];
  const ownIds = Object.entries(idsByTable).find(([table]) => table.endsWith(noun))?.[1];
  return fc.record({
    user: fc.constantFrom(...users),
    params: validInput(schemaOf(route, 'path'), anyId),
    ownId: ownIds ?? anyId,
    query: hasQuery(route) ? mostlyValid(schemaOf(route, 'query')) : fc.constant({}),
    body: route.body ? mostlyValid(route.body) : fc.constant(undefined),
  });
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));
const asQuery = (query) =>
  mapValues(query, (value) => (typeof value === 'object' ? JSON.stringify(value) : `${value}`).slice(0, 1000));

const faultIn = (isServerError, asked, answer) =>
  isServerError || /"message":"errors\./.test(answer) ? [`${asked.slice(0, 500)} → ${answer.slice(0, 200)}`] : [];

async function faultsOfRequest(user, method, url, body) {
  const response = await user.request(method, url, body);
  return faultIn(response.status >= 500, `${method} ${url} ${JSON.stringify(body)}`, await response.text());
}

async function faultsOfFrame(socket, frame) {
  const refusals = (await sendAndWait(socket, frame)).flatMap(({ error }) => error ?? []);
  return faultIn(
    refusals.some(({ status }) => status >= 500),
    JSON.stringify(frame),
    JSON.stringify(refusals),
  );
}

test('no frame made from a socket event’s schema, valid or broken, gives a server error', async () => {
  const sockets = await Promise.all(users.map((user) => user.connect()));
  const faults = [];
  for (const { type, schema } of events.filter(({ schema }) => schema.properties)) {
    const frames = fc.tuple(fc.constantFrom(...sockets), mostlyValid(schema));
    for (const [socket, fields] of sample(frames)) faults.push(...(await faultsOfFrame(socket, { ...fields, type })));
  }
  assert.deepEqual(faults, []);
});

/** One field of `schema` at a time, each given a few values. A field that only `working` has is made wrong. */
function changesTo(working = {}, schema = {}) {
  const names = [...new Set([...Object.keys(schema.properties ?? {}), ...Object.keys(working)])];
  if (names.length === 0) return [];
  const changeOf = (name) => {
    const field = schema.properties?.[name];
    return (field ? fc.oneof({ weight: 4, arbitrary: validInput(field, anyId) }, BROKEN) : BROKEN).map((value) => ({
      ...working,
      [name]: value,
    }));
  };
  return sample(fc.oneof(...names.map(changeOf)), Math.ceil(INPUTS_PER_ROUTE / 3));
}

const routeNamed = (name) => routes.find((route) => route.name === name);

function takesInput({ name, method, target }) {
  return method === 'FRAME' || routeNamed(name).body || (hasQuery(routeNamed(name)) && target.includes(':id'));
}

async function faultsOfChanges(user, { name, method, target }, request) {
  const route = routeNamed(name);
  const faults = [];
  if (method === 'FRAME') {
    const [socket, { schema }] = [await user.connect(), events.find(({ type }) => type === target)];
    for (const frame of changesTo(request.frame, schema))
      faults.push(...(await faultsOfFrame(socket, { ...frame, type: target })));
    return faults;
  }
  const changes = route.body
    ? changesTo(request.body, route.body).map((body) => ({ ...request, body }))
    : changesTo(request.query, schemaOf(route, 'query')).map((query) => ({ ...request, query: asQuery(query) }));
  for (const changed of changes)
    faults.push(...(await faultsOfRequest(user, method, pathOf(target, changed), changed.body)));
  return faults;
}

// Input that is random throughout seldom gets past the checks of who is asking and of what state a thing is in.
test('no change to one field of a request that would succeed gives a server error', async () => {
  const faults = [];
  for (const section of Object.values(ACCESS_TABLE)) {
    const rows = rowsOf(section).filter(takesInput);
    if (rows.length === 0) continue;
    const cast = await createCast(server);
    // Every scene is set first, because what is then sent may use up a limit that the next scene needs.
    const requests = [];
    for (const row of rows) requests.push(await row.makeRequest(cast));
    for (const [at, row] of rows.entries()) {
      const person = ['owner', 'member'].find((each) => row.allowed.includes(each)) ?? 'moderator';
      faults.push(...(await faultsOfChanges(cast[person], row, requests[at])));
    }
  }
  assert.deepEqual(faults, []);
});

test('no input made from a route’s schema, valid or broken, gives a server error', async () => {
  const faults = [];
  const endsLast = (route) => Number(ENDS_THE_SESSION.includes(route.name));
  for (const route of routes.toSorted((one, other) => endsLast(one) - endsLast(other))) {
    for (const { user, params, ownId, query, body } of sample(requestsFor(route))) {
      const url = pathOf(route.path, { ...mapValues(params, encodeURIComponent), id: ownId, query: asQuery(query) });
      faults.push(...(await faultsOfRequest(user, route.method, url, body)));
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

test('every string, list and number that a route or socket event takes is bounded', () => {
  const unbounded = routes.flatMap(({ name, body = {}, parameters }) => [
    ...unboundedIn(body, name),
    ...parameters.flatMap((parameter) => unboundedIn(parameter.schema, `${name} ${parameter.name}`)),
  ]);
  assert.deepEqual([...unbounded, ...events.flatMap(({ type, schema }) => unboundedIn(schema, type))], []);
});

const WHOLE_LISTS = {
  'GET /notification-prefs': 'One row for each module',
  'GET /notification-settings': 'NOTIFICATION_LIMITS.mutes, all of which the phone needs to decide an alert',
  'POST /users/lookup': 'As long as what was asked',
  'POST /conversations/:id/tasks/batch': 'As long as what was asked',
  'GET /checkout': 'As long as the cart, with ORDER_LIMITS.savedAddresses',
  'GET /conversations/:id/members': 'CHAT_LIMITS.groupSize, all of whom mentions and ticks need',
  'GET /messages/:id/reactions': 'One for each member',
  'GET /me/tasks': 'TASK_LIMITS.mineListed',
  'GET /me/stall': 'MARKET_LIMITS.productsEver, kept on the phone and then fetched as changes',
  'GET /me/farms': 'FARM_LIMITS.farmsPerOwner',
  'GET /provider': 'SERVICE_LIMITS.servicesPerProvider',
  'GET /providers/:id': 'SERVICE_LIMITS.servicesPerProvider',
  'GET /orders/summary': 'The few best sellers',
  'GET /places': 'The best PLACE_LIMITS.results',
  'GET /places/nearby': 'The nearest PLACE_LIMITS.results',
  'GET /promoted': 'DISCOVERY_LIMITS.promotedSlots',
  'GET /services/promoted': 'DISCOVERY_LIMITS.promotedSlots',
  'GET /farms/promoted': 'DISCOVERY_LIMITS.promotedSlots',
  'GET /trending': 'FEED_LIMITS.trendingTags',
  'GET /utilities': 'Only the operator adds to it',
};

test('every list is paged, but for those that are short by nature', () => {
  const isList = ({ method, result: { properties = {} } = {} }) =>
    !properties.id &&
    (properties.items || (method === 'GET' && Object.values(properties).some(({ type }) => type === 'array')));
  const unpaged = routes.filter(isList).filter(({ parameters }) => !parameters.some(({ name }) => name === 'cursor'));
  assert.deepEqual(unpaged.map(({ name }) => name).toSorted(), Object.keys(WHOLE_LISTS).toSorted());
});
