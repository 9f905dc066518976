import { showToast } from '../store/useToastStore';
import { getErrorMessage } from './getErrorMessage';

export function showErrorToast(t, error) {
  showToast({ message: getErrorMessage(t, error) });
}
