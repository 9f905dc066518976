import { useTranslation } from 'react-i18next';

import { usePreferenceStore } from '../store/usePreferenceStore';
import { Banner } from './Banner';

/** A screen's first-visit tip. It stays until the user dismisses `tipId` or turns tips off. */
export function TipCard({ tipId, message, style }) {
  const { t } = useTranslation();
  const isVisible = usePreferenceStore(
    (state) => state.areTipsEnabled && !state.dismissedTipIds.includes(tipId),
  );
  const dismissTip = usePreferenceStore((state) => state.dismissTip);
  if (!isVisible) return null;
  return (
    <Banner
      icon="bulb-outline"
      message={message}
      style={style}
      action={{ label: t('gotIt'), onPress: () => dismissTip(tipId) }}
    />
  );
}
