import { resources } from './index';

const NAMESPACES = Object.keys(resources.en);

/** Translates `error.code` from the `errors` key of whichever namespace defines it. */
export function getErrorMessage(t, error) {
  return t([`errors.${error?.code}`, 'errors.unknown'], { ns: NAMESPACES });
}

export function isConnectionError(error) {
  return ['network_unreachable', 'timeout', 'needs_connection', 'service_unavailable'].includes(
    error?.code,
  );
}
