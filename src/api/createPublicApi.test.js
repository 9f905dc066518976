import { once } from 'node:events';
import http from 'node:http';

import { createPublicApi } from './createPublicApi';

let server;

async function createApiFor(status, body) {
  server = http.createServer((_request, response) => response.writeHead(status).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return createPublicApi(`http://127.0.0.1:${server.address().port}`);
}

afterEach(() => server?.close());

test.each([
  ['a typed error', 409, '{"code":"part_taken","detail":""}', { code: 'part_taken', status: 409 }],
  ["a proxy's page", 404, '<html>', { code: 'network_unreachable', status: undefined }],
  ['a body that fails its schema', 200, '[{"id":1}]', { code: 'invalid_response' }],
])('turns %s into an ApiError', async (_description, status, body, expected) => {
  const api = await createApiFor(status, body);

  await expect(api.listGroups()).rejects.toMatchObject({ name: 'ApiError', ...expected });
});

test("does not take a proxy's page with status 200 for a confirmed write", async () => {
  const api = await createApiFor(200, '<html>');

  await expect(api.deleteCurrentUser()).rejects.toMatchObject({ code: 'network_unreachable' });
});

test('gives each request a timeout of 10 seconds', async () => {
  const adapter = jest.fn(async () => ({ status: 200, data: [], headers: {} }));

  await createPublicApi('https://halka.example', adapter).listGroups();

  expect(adapter.mock.calls[0][0].timeout).toBe(10_000);
});
