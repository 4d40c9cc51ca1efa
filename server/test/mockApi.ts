import { listen } from '../http/listen';

/** A local HTTP server that gives `reply` to every request, and remembers the last. */
export function useMockApi() {
  const mock = { reply: [200, {}] };
  let server;
  beforeAll(async () => {
    server = await listen(
      (request, response) => {
        mock.request = request;
        const [status, body] = mock.reply;
        response.writeHead(status, { 'Content-Type': 'application/json' });
        response.end(JSON.stringify(body));
      },
      '127.0.0.1',
      0,
    );
    mock.url = `http://127.0.0.1:${server.port}`;
  });
  afterAll(() => server.close(0));
  return mock;
}
