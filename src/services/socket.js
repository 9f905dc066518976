import { io } from 'socket.io-client';

export function createSocket(url, options) {
  return io(url, options);
}
