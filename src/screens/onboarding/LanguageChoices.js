import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceCard } from '../../components/ChoiceCard';
import { StarBadge } from '../../components/StarBadge';
import { usePreferenceStore } from '../../store/usePreferenceStore';
import { spacing } from '../../theme';
import { LANGUAGE_NAMES, LANGUAGES } from '../../utils/languages';

export function LanguageChoices() {
  const { t } = useTranslation('account');
  const selectedLanguage = usePreferenceStore((state) => state.language);
  const setLanguage = usePreferenceStore((state) => state.setLanguage);
  return (
    <View role="radiogroup" aria-label={t('settings.language')} style={styles.choices}>
      {LANGUAGES.map((language) => (
        <ChoiceCard
          key={language}
          title={LANGUAGE_NAMES[language]}
          subtitle={t('onboarding.language.greeting', { lng: language })}
          leading={<StarBadge label={language.toUpperCase()} />}
          isSelected={language === selectedLanguage}
          onPress={() => setLanguage(language)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.md } });
