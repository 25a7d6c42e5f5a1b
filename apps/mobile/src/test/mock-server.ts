// Replaces the HTTP and Socket.IO transports under Jest. The browser tests cover the real server.
import { EventEmitter } from 'node:events';

const responses = new Map();
const sockets = new Set();

/** Every request since the test began, oldest first, as `{ endpoint: 'POST /rooms', body, query }`. */
export const requests = [];

/** `endpoint` has the form `GET /home`. `response` is a body, or a function from the request to a body. */
export function mockResponse(endpoint, response, status = 200) {
  responses.set(endpoint, { response, status });
}

export function resetMockServer() {
  responses.clear();
  requests.length = 0;
}

/** An axios adapter. An endpoint without a mocked response returns 404. */
export async function handleRequest(config) {
  const request = { endpoint: `${config.method.toUpperCase()} ${config.url}`, body: config.data && JSON.parse(config.data), query: config.params };
  requests.push(request);
  const notFound = {
    status: 404,
    response: {
      error: { code: 'not_found', message: `No response is mocked for ${request.endpoint}` },
    },
  };
  const { response, status } = responses.get(request.endpoint) ?? notFound;
  return {
    config,
    status,
    headers: {},
    data: typeof response === 'function'
      ? await response(request)
      : response,
  };
}

/** Delivers a socket message to the app. Call it inside `act`. */
export function emitMessage(name, payload) {
  sockets.forEach(socket => socket.emit('any', name, payload));
}

export function createMockSocket() {
  const socket = new EventEmitter();
  return Object.assign(socket, {
    io: new EventEmitter(),
    onAny: listener => socket.on('any', listener),
    connect() {
      sockets.add(socket);
      void Promise.resolve().then(() => socket.emit('connect'));
      return socket;
    },
    disconnect() {
      sockets.delete(socket);
      return socket;
    },
  }).connect();
}
