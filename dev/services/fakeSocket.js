/**
 * A scripted stand-in for a socket.io-client socket. `acknowledge(event, payload)` supplies the
 * server's acknowledgements, and `emittedEvents` records what the app sent.
 */
export function createFakeSocket({ acknowledge = () => ({ ok: true }) } = {}) {
  const listenersByEvent = new Map();

  const socket = {
    connected: false,
    emittedEvents: [],
    on(event, listener) {
      listenersByEvent.set(event, [...(listenersByEvent.get(event) ?? []), listener]);
    },
    off(event, listener) {
      const listeners = listenersByEvent.get(event) ?? [];
      listenersByEvent.set(
        event,
        listeners.filter((other) => other !== listener),
      );
    },
    connect() {
      socket.connected = true;
      socket.receiveEvent('connect');
    },
    disconnect: () => socket.dropConnection('io client disconnect'),
    timeout: () => socket,
    emit(event, payload) {
      socket.emittedEvents.push({ event, payload });
    },
    async emitWithAck(event, payload) {
      socket.emit(event, payload);
      return acknowledge(event, payload);
    },

    /** Delivers an event as if the server had sent it. */
    receiveEvent(event, payload) {
      listenersByEvent.get(event)?.forEach((listener) => listener(payload));
    },
    dropConnection(reason = 'transport close') {
      if (!socket.connected) return;
      socket.connected = false;
      socket.receiveEvent('disconnect', reason);
    },
  };
  return socket;
}
