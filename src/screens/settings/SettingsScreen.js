import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TipCard } from '../../components/TipCard';
import { useIdentity } from '../../hooks/useIdentity';
import { DeleteDataSheet } from './DeleteDataSheet';
import { DisplayNameSheet } from './DisplayNameSheet';
import { ExportDataRow } from './ExportDataRow';
import { LanguageSection, ThemeSection, TipsSection } from './PreferenceSections';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { displayName } = useIdentity();
  const [activeSheet, setActiveSheet] = useState(null);
  const closeSheet = () => setActiveSheet(null);
  const linkTo = (routeName) => ({
    hasChevron: true,
    onPress: () => navigation.navigate(routeName),
  });

  return (
    <Screen title={t('settings.title')}>
      <TipCard tipId="settings" message={t('settings.tip')} />
      <RowGroup>
        <ListRow
          title={displayName || t('name.add')}
          subtitle={t(displayName ? 'name.change' : 'name.purpose')}
          icon="person-outline"
          tone="gold"
          hasChevron
          onPress={() => setActiveSheet('displayName')}
        />
        <ListRow
          title={t('settings.reminders')}
          subtitle={t('settings.remindersHint')}
          icon="notifications-outline"
          {...linkTo('Reminders')}
        />
      </RowGroup>
      <LanguageSection />
      <ThemeSection />
      <TipsSection />
      <Section title={t('settings.data')}>
        <RowGroup>
          <ListRow
            title={t('recoveryCode.title')}
            subtitle={t('settings.recoveryCodeHint')}
            icon="key-outline"
            {...linkTo('RecoveryCode')}
          />
          <ListRow
            title={t('restore.title')}
            subtitle={t('settings.restoreHint')}
            icon="phone-portrait-outline"
            {...linkTo('Restore')}
          />
          <ExportDataRow />
          <ListRow
            title={t('settings.deleteData')}
            icon="trash-outline"
            tone="danger"
            onPress={() => setActiveSheet('deleteData')}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.about')}>
        <RowGroup>
          <ListRow
            title={t('settings.privacy')}
            icon="shield-checkmark-outline"
            {...linkTo('Privacy')}
          />
          <ListRow
            title={t('settings.groupRules')}
            icon="people-outline"
            {...linkTo('GroupRules')}
          />
          <ListRow title={t('settings.sources')} icon="library-outline" {...linkTo('Sources')} />
        </RowGroup>
      </Section>
      <AppText variant="caption" color="textMuted" align="center">
        {t('settings.footnote')}
      </AppText>
      <DisplayNameSheet isVisible={activeSheet === 'displayName'} onClose={closeSheet} />
      <DeleteDataSheet isVisible={activeSheet === 'deleteData'} onClose={closeSheet} />
    </Screen>
  );
}
