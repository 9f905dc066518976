import { useReaderPreferenceStore } from '../../store/useReaderPreferenceStore';
import { READER_TEXT_SIZES } from '../../theme/readerTypography';

/** Returns the chosen `{ arabic, translation }` font sizes. */
export function useTextSize() {
  return READER_TEXT_SIZES[useReaderPreferenceStore((state) => state.textSizeIndex)];
}
