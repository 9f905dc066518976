import { ApiError } from '../api/ApiError';
import { REQUEST_TIMEOUT_MS } from '../api/createPublicApi';
import { createBackoffTimer } from '../utils/backoff';

const TOKEN_ERROR_CODES = ['invalid_token', 'token_expired'];

/**
 * The app's one Socket.IO connection. It does its own reconnection, because the client library
 * gives up after a server-side disconnect or a rejected token, and a token may need renewal first.
 */
export function createRealtime({ createSocket, apiUrl, tokens }) {
  const socket = createSocket(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
    timeout: REQUEST_TIMEOUT_MS,
  });
  const rooms = new Map();
  const reconnectTimer = createBackoffTimer(connect);
  let isStarted = false;
  let isConnecting = false;
  let rejectedToken = null;

  function scheduleReconnect() {
    isConnecting = false;
    if (isStarted) reconnectTimer.schedule();
  }

  async function connect() {
    if (!isStarted || isConnecting || socket.connected) return;
    isConnecting = true;
    try {
      socket.auth = { token: await tokens.renewToken(rejectedToken) };
      if (isStarted) socket.connect();
    } catch {
      scheduleReconnect();
    }
  }

  async function emitWithAck(event, payload) {
    if (!socket.connected) throw new ApiError({ code: 'needs_connection' });
    try {
      return await socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(event, payload);
    } catch (cause) {
      throw new ApiError({ code: socket.connected ? 'timeout' : 'needs_connection', cause });
    }
  }

  /** `members` are the ones to notify: all of them after a reconnect, else only the new one. */
  function sendJoin(room, members) {
    emitWithAck(room.joinEvent, room.payload).then(
      (acknowledgement) => {
        // The socket stays connected while the database is down, so no reconnect repeats the join.
        const isRetryable = acknowledgement.code === 'service_unavailable' && room.members.size > 0;
        if (isRetryable) room.retryTimer.schedule();
        else room.retryTimer.reset();
        members
          .filter((member) => room.members.has(member))
          .forEach((member) => member.onJoin?.(acknowledgement));
      },
      (error) => {
        // An unanswered join means a half-open connection. Reconnecting joins every room again.
        if (error.code === 'timeout') socket.disconnect();
      },
    );
  }

  const rejoinRoom = (room) => sendJoin(room, [...room.members]);

  function createRoom(joinEvent, payload) {
    const room = { joinEvent, payload, members: new Set() };
    room.retryTimer = createBackoffTimer(() => rejoinRoom(room));
    return room;
  }

  /**
   * Emits `joinEvent` now and after every reconnect, passing each acknowledgement to `onJoin`.
   * Returns a function that leaves; `leaveEvent` is emitted when the room's last caller has left.
   */
  function joinRoom({ joinEvent, leaveEvent, payload, onJoin }) {
    const roomKey = JSON.stringify([joinEvent, payload]);
    const room = rooms.get(roomKey) ?? createRoom(joinEvent, payload);
    const member = { onJoin };
    rooms.set(roomKey, room);
    room.members.add(member);
    sendJoin(room, [member]);

    return () => {
      if (!room.members.delete(member) || room.members.size > 0) return;
      rooms.delete(roomKey);
      room.retryTimer.reset();
      if (leaveEvent) emit(leaveEvent, payload);
    };
  }

  /** Drops the event when disconnected, where the library would buffer it and send it late. */
  function emit(event, ...eventArguments) {
    if (socket.connected) socket.emit(event, ...eventArguments);
  }

  socket.on('connect', () => {
    isConnecting = false;
    rejectedToken = null;
    reconnectTimer.reset();
    rooms.forEach(rejoinRoom);
  });
  socket.on('disconnect', scheduleReconnect);
  socket.on('connect_error', (error) => {
    if (TOKEN_ERROR_CODES.includes(error.data?.code)) rejectedToken = socket.auth.token;
    scheduleReconnect();
  });

  return {
    joinRoom,
    emit,
    emitWithAck,
    isConnected: () => socket.connected,
    /** Returns a function that removes the listener. */
    on(event, listener) {
      socket.on(event, listener);
      return () => {
        socket.off(event, listener);
      };
    },
    /** Connects now, without waiting for a scheduled attempt. */
    start() {
      isStarted = true;
      connect();
    },
    stop() {
      isStarted = false;
      isConnecting = false;
      reconnectTimer.reset();
      socket.disconnect();
    },
  };
}
