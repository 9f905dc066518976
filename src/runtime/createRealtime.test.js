import { createFakeSocket } from '../../dev/services/fakeSocket';
import { createRealtime } from './createRealtime';

const UNAVAILABLE = { ok: false, code: 'service_unavailable' };
const ROOM = { joinEvent: 'join', leaveEvent: 'leave', payload: { groupId: 'g' } };

async function startRealtime(socketOptions) {
  const socket = createFakeSocket(socketOptions);
  const tokens = { renewToken: async (rejectedToken) => (rejectedToken ? 'renewed' : 'first') };
  const realtime = createRealtime({ createSocket: () => socket, tokens });
  realtime.start();
  await jest.advanceTimersByTimeAsync(0);
  const listEvents = () => socket.emittedEvents.map(({ event }) => event);
  return { socket, realtime, listEvents };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['transport close', 'io server disconnect'])('rejoins after "%s"', async (reason) => {
  const { socket, realtime } = await startRealtime();
  const onJoin = jest.fn();
  realtime.joinRoom({ ...ROOM, onJoin });

  socket.dropConnection(reason);
  await jest.runAllTimersAsync();

  expect(onJoin).toHaveBeenCalledTimes(2);
});

test('repeats a join that was refused while the database was down', async () => {
  const acknowledgements = [UNAVAILABLE, UNAVAILABLE, { ok: true }];
  const { realtime } = await startRealtime({ acknowledge: () => acknowledgements.shift() });
  const onJoin = jest.fn();

  realtime.joinRoom({ ...ROOM, onJoin });
  await jest.runAllTimersAsync();

  expect(onJoin).toHaveBeenLastCalledWith({ ok: true });
});

test('does not repeat the join of a room that was left', async () => {
  const { realtime, listEvents } = await startRealtime({ acknowledge: () => UNAVAILABLE });
  const leaveRoom = realtime.joinRoom(ROOM);
  await jest.advanceTimersByTimeAsync(0);

  leaveRoom();
  await jest.runAllTimersAsync();

  expect(listEvents()).toEqual(['join', 'leave']);
});

test('leaves a room only when its last caller has left', async () => {
  const { realtime, listEvents } = await startRealtime();
  const [leaveFirst, leaveSecond] = [realtime.joinRoom(ROOM), realtime.joinRoom(ROOM)];

  leaveFirst();
  expect(listEvents()).not.toContain('leave');
  leaveSecond();
  expect(listEvents()).toContain('leave');
});

test('reconnects with a renewed token after the server rejects one', async () => {
  const { socket } = await startRealtime();
  socket.dropConnection();

  socket.receiveEvent('connect_error', { data: { code: 'token_expired' } });
  await jest.runAllTimersAsync();

  expect(socket.auth).toEqual({ token: 'renewed' });
});

test('drops an event that is emitted while disconnected', async () => {
  const { socket, realtime, listEvents } = await startRealtime();
  socket.dropConnection();

  realtime.emit('session:audio', {});
  await jest.runAllTimersAsync();

  expect(listEvents()).toEqual([]);
});

test('stays disconnected once stopped', async () => {
  const { realtime } = await startRealtime();

  realtime.stop();
  await jest.runAllTimersAsync();

  expect(realtime.isConnected()).toBe(false);
});
