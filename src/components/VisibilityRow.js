import { useTranslation } from 'react-i18next';

import { SwitchRow } from './SwitchRow';

/** The switch that makes a group public, with what each state means. */
export function VisibilityRow({ isPublic, ...switchProps }) {
  const { t } = useTranslation('groups');
  return (
    <SwitchRow
      icon={isPublic ? 'earth-outline' : 'lock-closed-outline'}
      title={t('visibility.title')}
      subtitle={t(isPublic ? 'visibility.public' : 'visibility.private')}
      value={isPublic}
      {...switchProps}
    />
  );
}
