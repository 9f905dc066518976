import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { useExportDataMutation } from '../../hooks/organiser/useExportDataMutation';
import { showErrorToast } from '../../i18n/showErrorToast';
import { useTheme } from '../../theme';
import { toCalendarDate } from '../../utils/calendarDates';

export function ExportDataRow() {
  const { t } = useTranslation('organiser');
  const { colors } = useTheme();
  const { mutate, isPending } = useExportDataMutation();

  const exportData = () =>
    mutate(t('export.fileName', { date: toCalendarDate(new Date()) }), {
      onError: showErrorToast,
    });

  return (
    <ListRow
      title={t('export.title')}
      subtitle={t('export.hint')}
      icon="download-outline"
      trailing={isPending && <ActivityIndicator color={colors.primary} />}
      aria-busy={isPending}
      isDisabled={isPending}
      onPress={exportData}
    />
  );
}
