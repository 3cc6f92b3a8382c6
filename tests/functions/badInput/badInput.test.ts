import fc from 'fast-check';
import { initializeApp } from 'firebase-admin/app';

import { REFUSAL_REASONS } from '@/domain/refusals';
import { createFunctions } from '@/functions/src/createFunctions';
import { createIsolatedContext } from '@/tests/support/context';
import * as handlers from '@/tests/support/handlers';

import { expectRefusal } from '../support/expectRefusal';
import { readUpdateTimes } from '../support/readUpdateTimes';
import { createValidCalls } from './validCalls';

const FUNCTION_NAMES = Object.keys(handlers);
const UNSCOPED_FUNCTION_NAMES = ['submitFeedback', 'uploadMedia'];
const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

const context = createIsolatedContext();
let validCalls;
let initialUpdateTimes;

function callHandler(name: string, overrides = {}) {
  const { actor, data } = validCalls[name];
  return handlers[name](context, { actor, data, now: new Date(), ...overrides });
}

function getJsonType(value: unknown): string {
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Checks that each request in which one of `fieldNames` has a value from `createValues` is refused as invalid. */
function assertFieldsRefused(name: string, fieldNames: string[], createValues) {
  const { data } = validCalls[name];
  const requests = fc
    .constantFrom(...fieldNames)
    .chain((fieldName) => createValues(data[fieldName]).map((value) => ({ ...data, [fieldName]: value })));
  const property = fc.asyncProperty(requests, (request) =>
    expectRefusal(callHandler(name, { data: request }), 'invalidRequest'),
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

beforeAll(async () => {
  validCalls = await createValidCalls(context);
  initialUpdateTimes = await readUpdateTimes(context);
});

describe('createFunctions', () => {
  let endpoints;

  beforeAll(() => {
    initializeApp({ projectId: 'demo-function-names' });
    endpoints = Object.entries(createFunctions(context)).map(([name, { __endpoint }]) => ({
      name,
      schedule: __endpoint.scheduleTrigger?.schedule,
    }));
  });

  it('lets a client call exactly the functions that this file covers', () => {
    const callableNames = endpoints.filter(({ schedule }) => !schedule).map(({ name }) => name);

    expect(new Set(callableNames)).toEqual(new Set(FUNCTION_NAMES));
  });

  it('schedules the others', () => {
    expect(endpoints.filter(({ schedule }) => schedule)).toEqual([
      { name: 'completeAccountChanges', schedule: 'every 15 minutes' },
      { name: 'refreshStateReadiness', schedule: 'every 24 hours' },
      { name: 'closeResolvedComplaints', schedule: 'every 15 minutes' },
      { name: 'flagReopenedComplaints', schedule: 'every 15 minutes' },
      { name: 'sendEventNotifications', schedule: 'every 15 minutes' },
      { name: 'deleteUnattachedMedia', schedule: 'every 24 hours' },
      { name: 'escalateComplaints', schedule: 'every 15 minutes' },
    ]);
  });
});

describe.each(FUNCTION_NAMES)('%s', (name) => {
  it('refuses a body that is not an object', () => {
    const bodies = fc.oneof(fc.constant(null), fc.string(), fc.double(), fc.array(fc.jsonValue()));
    return fc.assert(
      fc.asyncProperty(bodies, (data) => expectRefusal(callHandler(name, { data }), 'invalidRequest')),
      PROPERTY_OPTIONS,
    );
  });

  it('refuses a field of another type', () =>
    assertFieldsRefused(name, Object.keys(validCalls[name].data), (validValue) =>
      fc.jsonValue({ maxDepth: 2 }).filter((value) => value !== null && getJsonType(value) !== getJsonType(validValue)),
    ));

  it('refuses an oversized field', () => {
    // An import reports an oversized file in its preview, which the import tests cover.
    const fieldNames = Object.keys(validCalls[name].data).filter((fieldName) => fieldName !== 'contentBase64');
    return assertFieldsRefused(name, fieldNames, (validValue) => {
      if (Array.isArray(validValue)) return fc.constant(Array(1000).fill(validValue[0]));
      if (typeof validValue === 'number') return fc.constantFrom(1e300, -1e300);
      return fc.constantFrom('a', '1', 'क').map((character) => character.repeat(20_000));
    });
  });
});

it.each(FUNCTION_NAMES.filter((name) => !UNSCOPED_FUNCTION_NAMES.includes(name)))(
  '%s refuses an out-of-scope caller',
  async (name) => {
    const error = await callHandler(name, { actor: validCalls[name].outOfScopeActor }).catch((refusal) => refusal);

    expect(error.code).toBe('permission-denied');
    expect(REFUSAL_REASONS).toContain(error.details.reason);
  },
);

describe('after all the refusals above', () => {
  it('nothing has been written', async () => {
    expect(await readUpdateTimes(context)).toEqual(initialUpdateTimes);
  });

  it.each(FUNCTION_NAMES)('%s accepts the unchanged request', async (name) => {
    await expect(callHandler(name)).resolves.toBeDefined();
  });
});
