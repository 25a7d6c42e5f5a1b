import { LIMITS } from '@porchlight/contract/limits';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUpHomeWithReferences } from './support/home-with-references';
import { createSchemaArbitrary } from './support/schema-arbitrary';
import { startSuiteStack } from './support/suite-stack';

const stack = await startSuiteStack();
const { paths } = await fetch(`${stack.url}/openapi.json`).then(response => response.json());
const operations = Object.entries(paths)
  .flatMap(([path, methods]) => Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase(),
  })))
  .filter(operation => operation.parameters || operation.requestBody);

function createRequestArbitrary({ parameters = [], requestBody }, ids) {
  const bodySchema = requestBody?.content['application/json'].schema;
  return fc.record({
    parameterValues: fc.tuple(...parameters.map(({ schema, required }) => fc.option(createSchemaArbitrary(schema, ids), {
      nil: undefined,
      freq: required ? 20 : 2,
    }))),
    body: bodySchema
      ? createSchemaArbitrary(bodySchema, ids)
      : fc.constant(undefined),
  });
}

function buildUrl({ path, parameters = [] }, parameterValues) {
  const query = new URLSearchParams();
  let pathname = path;
  parameters.forEach((parameter, index) => {
    const value = parameterValues[index];
    const text = typeof value === 'string'
      ? value.toWellFormed()
      : JSON.stringify(value);
    if (parameter.in === 'path')
      pathname = pathname.replace(`{${parameter.name}}`, encodeURIComponent(text));
    else if (value !== undefined)
      query.append(parameter.name, text);
  });
  return `${stack.url}${pathname}?${query}`;
}

async function sendRequest(url, { method, token, body, contentType = 'application/json' }) {
  const response = await fetch(url, {
    method,
    body,
    headers: { 'authorization': `Bearer ${token}`, 'content-type': contentType },
  });
  return { status: response.status, text: await response.text() };
}

it.each(operations)('answers generated input to $method $path without a server error', async (operation) => {
  const { owner, homeId, devices, room, scene, timer, rule } = await setUpHomeWithReferences(stack);
  const ids = [
    homeId,
    ...[
      owner.user,
      room,
      scene,
      timer,
      rule,
      ...Object.values(devices),
    ].map(record => record.id),
  ];
  await fc.assert(fc.asyncProperty(createRequestArbitrary(operation, ids), async ({ parameterValues, body }) => {
    const { status } = await sendRequest(buildUrl(operation, parameterValues), {
      method: operation.method,
      token: owner.token,
      body: JSON.stringify(body),
    });
    expect(status).toBeLessThan(500);
  }), {
    seed: 1,
    numRuns: 150,
    unbiased: true,
    endOnFailure: true,
  });
});

it.each([
  [
    'truncated JSON',
    { body: '{"name":' },
    400,
  ],
  [
    'a prototype key',
    { body: '{"__proto__":{"name":"Hall"}}' },
    400,
  ],
  [
    'deeply nested JSON',
    { body: `{"name":${'['.repeat(50_000)}${']'.repeat(50_000)}}` },
    400,
  ],
  [
    'a body past the size limit',
    {
      body: JSON.stringify({
        name: 'x'.repeat(LIMITS.requestBytes),
      }),
    },
    413,
  ],
  [
    'an unknown content type',
    { body: '<name/>', contentType: 'application/xml' },
    415,
  ],
])('refuses %s with an error object', async (_, request, expectedStatus) => {
  const { owner } = await setUpHomeWithReferences(stack);
  const { status, text } = await sendRequest(`${stack.url}/rooms`, { ...request, method: 'POST', token: owner.token });
  expect(status).toBe(expectedStatus);
  expect(JSON.parse(text)).toMatchObject({
    error: {
      code: expect.any(String),
      message: expect.any(String),
    },
  });
});
