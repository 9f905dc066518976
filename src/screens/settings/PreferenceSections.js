import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useSetLanguageMutation } from '../../hooks/account/useSetLanguageMutation';
import { usePreferenceStore } from '../../store/usePreferenceStore';
import { showToast } from '../../store/useToastStore';
import { LANGUAGE_NAMES, LANGUAGES } from '../../utils/languages';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
const THEME_MODES = ['system', 'light', 'dark'];

export function LanguageSection() {
  const { t } = useTranslation('account');
  const language = usePreferenceStore((state) => state.language);
  const mutation = useSetLanguageMutation();
  return (
    <Section title={t('settings.language')}>
      <ChipGroup
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={mutation.mutate}
      />
    </Section>
  );
}

export function ThemeSection() {
  const { t } = useTranslation('account');
  const themeMode = usePreferenceStore((state) => state.themeMode);
  const setThemeMode = usePreferenceStore((state) => state.setThemeMode);
  return (
    <Section title={t('settings.theme')}>
      <ChipGroup
        label={t('settings.theme')}
        options={THEME_MODES.map((value) => ({ value, label: t(`settings.themeModes.${value}`) }))}
        value={themeMode}
        onChange={setThemeMode}
      />
    </Section>
  );
}

export function TipsSection() {
  const { t } = useTranslation('account');
  const areTipsEnabled = usePreferenceStore((state) => state.areTipsEnabled);
  const setTipsEnabled = usePreferenceStore((state) => state.setTipsEnabled);
  const resetTips = usePreferenceStore((state) => state.resetTips);

  function showTipsAgain() {
    resetTips();
    showToast({ message: t('settings.tipsWereReset') });
  }

  return (
    <Section title={t('settings.tips')}>
      <RowGroup>
        <SwitchRow
          title={t('settings.showTips')}
          icon="bulb-outline"
          value={areTipsEnabled}
          onChange={setTipsEnabled}
        />
        <ListRow title={t('settings.resetTips')} icon="refresh-outline" onPress={showTipsAgain} />
      </RowGroup>
    </Section>
  );
}
