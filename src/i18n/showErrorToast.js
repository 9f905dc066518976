import { showToast } from '../store/useToastStore';
import { getErrorMessage } from './getErrorMessage';
import { i18n } from './index';

export function showErrorToast(error) {
  showToast({ message: getErrorMessage(i18n.t, error) });
}
