/** Takes part in a live session without the app, for tests, scenes and benchmarks. */
import { io } from 'socket.io-client';

import { callApi } from './apiClient.mjs';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000;

/** Resolves to `{ code, socket, send(event, fields) }`. `send` throws when the server refuses. */
export async function joinLiveSession(user, code, role = 'listener') {
  const socket = io(user.apiUrl, {
    auth: { token: user.token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ackTimeout: ACKNOWLEDGEMENT_TIMEOUT_MS,
  });

  async function send(event, fields) {
    const acknowledgement = await socket.emitWithAck(event, { code, ...fields });
    if (!acknowledgement.ok) throw new Error(`${event} was refused: ${acknowledgement.detail}`);
    return acknowledgement;
  }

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
