import { parsePageId } from '../../data/pages';

/**
 * `status` is 'connecting' before the first join, then 'joined' or 'reconnecting'. It finishes as
 * 'notFound' or 'ended'. `error` is the refusal of a join that can be tried again.
 */
export const initialSessionState = {
  status: 'connecting',
  error: null,
  endReason: null,
  page: null,
  verseKey: null,
  audioOn: false,
  listenerCount: 0,
  isHostConnected: true,
  joinCount: 0,
  // Changes received on this connection. One can overtake the join acknowledgement.
  newerFields: {},
};

export const isFinished = (status) => status === 'ended' || status === 'notFound';

function applyChange(state, fields) {
  return { ...state, ...fields, newerFields: { ...state.newerFields, ...fields } };
}

function applyAcknowledgement(state, { ok, code, session, presence }) {
  if (code === 'code_not_found') {
    return { ...state, status: state.joinCount > 0 ? 'ended' : 'notFound' };
  }
  if (!ok) return state.status === 'joined' ? state : { ...state, error: { code } };
  return {
    ...state,
    ...presence,
    page: parsePageId(session.page) ? session.page : state.page,
    verseKey: session.page === state.page ? state.verseKey : null,
    audioOn: session.audioOn,
    ...state.newerFields,
    status: 'joined',
    error: null,
    joinCount: state.joinCount + 1,
  };
}

/** An action is `{ event, payload }`, with the name and payload of a socket event. */
export function reduceSession(state, { event, payload }) {
  if (isFinished(state.status)) return state;
  switch (event) {
    case 'session:join':
      return applyAcknowledgement(state, payload);
    case 'session:page':
      if (!parsePageId(payload.page)) return state;
      return applyChange(state, { page: payload.page, verseKey: payload.verseKey });
    case 'session:microphone':
      return applyChange(state, { audioOn: payload.audioOn });
    case 'session:presence': {
      const { listenerCount, isHostConnected } = payload;
      return applyChange(state, { listenerCount, isHostConnected });
    }
    case 'session:end':
      return { ...state, status: 'ended', endReason: payload.reason };
    case 'disconnect':
      return {
        ...state,
        status: state.joinCount > 0 ? 'reconnecting' : 'connecting',
        newerFields: {},
      };
    default:
      throw new Error(`Unknown session event: ${event}`);
  }
}
