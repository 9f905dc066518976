/** Uses the socket without the app, for tests, scenes and benchmarks. */
import { io } from 'socket.io-client';

import { callApi } from './apiClient.mjs';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000;

/** Returns `{ socket, send(event, payload) }`. `send` throws when the server refuses. */
export function connectSocket(user) {
  const socket = io(user.apiUrl, {
    auth: { token: user.token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ackTimeout: ACKNOWLEDGEMENT_TIMEOUT_MS,
  });

  async function send(event, payload) {
    const acknowledgement = await socket.emitWithAck(event, payload);
    if (!acknowledgement.ok) throw new Error(`${event} was refused: ${acknowledgement.detail}`);
    return acknowledgement;
  }

  return { socket, send };
}

/** Resolves to `{ code, socket, send(event, fields) }`, where `send` adds the session's code. */
export async function joinLiveSession(user, code, role = 'listener') {
  const { socket, send: sendEvent } = connectSocket(user);
  const send = (event, fields) => sendEvent(event, { code, ...fields });

  await send('session:join', { role }).catch((error) => {
    socket.disconnect();
    throw error;
  });
  return { code, socket, send };
}

export async function hostLiveSession(user, page) {
  const { code } = await callApi(user, 'POST', '/api/live-sessions', { page });
  return joinLiveSession(user, code, 'host');
}
