import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildFileForm } from '../../dev/api/testRecords';
import { setUpTestServer } from '../support/setUpTestServer';
import { createCompanyRecords, restoreTokens, sendToRoute } from './fixtures';
import { FUEL_FILE_TEXT, RATE_MATRIX_TEXT, ROUTE_TABLE } from './routeTable';

const server = setUpTestServer();
const PROPERTY_OPTIONS = {
  seed: 395,
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 20),
  timeout: 10_000,
  endOnFailure: true,
};

const BOUNDARY_VALUES = [
  ...[undefined, null, true, [], {}, -1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 5e-324],
  ...['', ' ', '\0', 'x'.repeat(5000), "'; DROP TABLE users; --", '__proto__', '../..', '%'],
  ...[
    '0000-01-01',
    '1970-01-01',
    '2027-02-30',
    '2999-12-31',
    '1970-01-01T00:00:00Z',
    '2999-12-31T23:59:59Z',
    '2099-Q4',
  ],
  '00000000-0000-4000-8000-000000000000',
];
const valueArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...BOUNDARY_VALUES), weight: 4 },
  { arbitrary: fc.jsonValue(), weight: 1 },
);

let records;
beforeAll(async () => {
  records = (await createCompanyRecords(server)).ownerRecords;
});

/** Lists the path of every value in `value`, such as ["body", "events", "0"]. */
function listPaths(value) {
  const isContainer = Array.isArray(value) || value?.constructor === Object;
  return isContainer
    ? Object.entries(value).flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])])
    : [];
}

function replaceValue(container, [key, ...path], replacement) {
  const value = path.length > 0 ? replaceValue(container[key], path, replacement) : replacement;
  return Object.assign(Array.isArray(container) ? [...container] : { ...container }, { [key]: value });
}

/** Generates `text` with up to four parts replaced. */
function corruptText(text) {
  const insertion = fc.oneof(
    fc.constantFrom('"', ',', ';', '\n', '\r', '\0', '\ufeff', '-', '9'.repeat(400)),
    fc.string({ unit: 'binary' }),
  );
  return fc
    .array(fc.tuple(fc.nat(text.length), fc.nat(8), insertion), { minLength: 1, maxLength: 4 })
    .map((splices) =>
      splices.reduce(
        (result, [index, length, inserted]) => result.slice(0, index) + inserted + result.slice(index + length),
        text,
      ),
    );
}

function assertNoServerError(arbitrary, sendValue, runFactor = 1) {
  return fc.assert(
    fc.asyncProperty(arbitrary, async (value) => {
      await restoreTokens(server);
      await server.database.deleteFrom('rateLimits').execute();
      expect((await sendValue(value)).statusCode).toBeLessThan(500);
    }),
    { ...PROPERTY_OPTIONS, numRuns: PROPERTY_OPTIONS.numRuns * runFactor },
  );
}

describe.each(Object.entries(ROUTE_TABLE))('%s', (name, { buildInput }) => {
  it('gives no 5xx when one value of a valid request is replaced', () =>
    assertNoServerError(fc.tuple(fc.noBias(fc.nat()), valueArbitrary), async ([pathIndex, replacement]) => {
      const input = await buildInput(records);
      const paths = listPaths(input).filter(
        ([part, key]) => part === 'body' || (key && (part === 'query' || name.includes(`:${key}`))),
      );
      const path = paths[pathIndex % paths.length];
      return sendToRoute(server, name, path ? replaceValue(input, path, replacement) : input, records.driver.token);
    }));
});

it('gives no 5xx for a body that does not match its content type', () => {
  const contentTypes = fc.constantFrom(
    'application/json',
    'text/plain',
    'application/xml',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
  );
  const body = fc.oneof(
    fc.uint8Array().map(Buffer.from),
    corruptText('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n{"id":1}\r\n--x--'),
  );
  const routes = Object.keys(ROUTE_TABLE)
    .filter((name) => !name.startsWith('GET'))
    .map((name) => name.split(' '));

  return assertNoServerError(
    fc.record({ route: fc.constantFrom(...routes), contentType: contentTypes, body }),
    ({ route: [method, url], contentType, body }) =>
      server.app.inject({
        method,
        url,
        body,
        headers: { authorization: `Bearer ${records.driver.token}`, 'content-type': contentType },
      }),
    20,
  );
});

it('gives no 5xx for a corrupted fuel card file', () =>
  assertNoServerError(
    corruptText(FUEL_FILE_TEXT),
    (text) =>
      sendToRoute(
        server,
        'POST /fuel-receipts/import',
        { body: { text, defaultVehicleId: records.vehicleId, isPreview: false } },
        records.driver.token,
      ),
    10,
  ));

it('gives no 5xx for a corrupted rate matrix', () =>
  assertNoServerError(
    corruptText(RATE_MATRIX_TEXT),
    (text) => sendToRoute(server, 'POST /ifta/rates/import', { body: { text } }, records.driver.token),
    10,
  ));

it('gives no 5xx for a media file with random bytes after a known signature', () => {
  const signatures = [
    'ffd8ff',
    '89504e470d0a1a0a',
    '0000001866747970',
    '504b0304',
    '49443303',
    '3026b2758e66cf11a6d9',
    '',
  ];

  return assertNoServerError(
    fc.tuple(fc.constantFrom(...signatures), fc.uint8Array({ size: 'medium' })),
    ([signature, bytes]) =>
      sendToRoute(
        server,
        'POST /media',
        { body: buildFileForm(Buffer.concat([Buffer.from(signature, 'hex'), bytes]), 'image/jpeg') },
        records.driver.token,
      ),
    5,
  );
});
