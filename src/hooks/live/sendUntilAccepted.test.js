import { SEND_RETRY_DELAY_MS, sendUntilAccepted } from './sendUntilAccepted';

beforeEach(() => jest.useFakeTimers());

test('repeats after a refusal or a timeout until the server accepts', async () => {
  const emitWithAck = jest
    .fn()
    .mockResolvedValueOnce({ ok: false, code: 'rate_limited' })
    .mockRejectedValueOnce(new Error('timeout'))
    .mockResolvedValue({ ok: true });
  sendUntilAccepted({ emitWithAck }, 'session:page', {});
  await jest.advanceTimersByTimeAsync(10 * SEND_RETRY_DELAY_MS);
  expect(emitWithAck).toHaveBeenCalledTimes(3);
});

test('a cancelled event is not repeated', async () => {
  const emitWithAck = jest.fn().mockResolvedValue({ ok: false, code: 'rate_limited' });
  const cancel = sendUntilAccepted({ emitWithAck }, 'session:page', {});
  cancel();
  await jest.advanceTimersByTimeAsync(10 * SEND_RETRY_DELAY_MS);
  expect(emitWithAck).toHaveBeenCalledTimes(1);
});
