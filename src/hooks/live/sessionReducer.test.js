import { initialSessionState, reduceSession } from './sessionReducer';

const join = (page) => ({
  event: 'session:join',
  payload: {
    ok: true,
    session: { page, audioOn: false },
    presence: { listenerCount: 1, isHostConnected: true },
  },
});
const refuseJoin = (code) => ({ event: 'session:join', payload: { ok: false, code } });
const changePage = (page, verseKey = null) => ({
  event: 'session:page',
  payload: { page, verseKey },
});
const disconnect = { event: 'disconnect' };
const reduceAll = (...actions) => actions.reduce(reduceSession, initialSessionState);

test('a page event that overtakes the join acknowledgement wins', () => {
  expect(reduceAll(changePage('cevsen:bab2'), join('cevsen:bab1')).page).toBe('cevsen:bab2');
});

test("a rejoin replaces the previous connection's page and verse", () => {
  const state = reduceAll(
    join('cevsen:bab1'),
    changePage('cevsen:bab2', 'cevsen:2:3'),
    disconnect,
    join('cevsen:bab9'),
  );
  expect(state).toMatchObject({ status: 'joined', page: 'cevsen:bab9', verseKey: null });
});

test('a page that this app does not have is ignored', () => {
  expect(reduceAll(join('cevsen:bab1'), changePage('cevsen:bab999')).page).toBe('cevsen:bab1');
});

test('an unknown code on the first join is not found', () => {
  expect(reduceAll(refuseJoin('code_not_found')).status).toBe('notFound');
});

test('an unknown code on a rejoin means that the session ended', () => {
  const state = reduceAll(join('cevsen:bab1'), disconnect, refuseJoin('code_not_found'));
  expect(state.status).toBe('ended');
});

test('another refusal is kept as an error until a join succeeds', () => {
  expect(reduceAll(refuseJoin('rate_limited')).error).toEqual({ code: 'rate_limited' });
  expect(reduceAll(refuseJoin('rate_limited'), join('cevsen:bab1')).error).toBeNull();
});

test('a failed retry does not disturb a join that succeeded meanwhile', () => {
  expect(reduceAll(join('cevsen:bab1'), refuseJoin('timeout')).error).toBeNull();
});

test('an ended session stays ended', () => {
  const end = { event: 'session:end', payload: { reason: 'hostLeft' } };
  expect(reduceAll(join('cevsen:bab1'), end, disconnect).status).toBe('ended');
});
