import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { getSura } from '../../data/quranStructure';
import { getSuraName } from '../../i18n/describeReading';
import { spacing } from '../../theme';
import { TITLE_ARABIC_SIZE } from '../../theme/readerTypography';
import { ArabicText } from './ArabicText';
import { TitleFrame } from './TitleFrame';
import { useTextSize } from './useTextSize';

/** A sura's frame and, where it has one, its basmala. `suraStart` comes from a row. */
export function SuraHeading({ suraStart: { sura, arabicName, basmala } }) {
  const { t } = useTranslation('reader');
  const textSize = useTextSize();
  const { verseCount } = getSura(sura);
  const label = `${getSuraName(t, sura)} · ${t('verseCount', { count: verseCount })}`;
  return (
    <>
      <TitleFrame label={label} leftNumber={sura} rightNumber={verseCount}>
        <ArabicText script="quran" size={TITLE_ARABIC_SIZE} color="primary" style={styles.name}>
          {arabicName}
        </ArabicText>
        <AppText variant="cell" color="primary" align="center">
          {label}
        </AppText>
      </TitleFrame>
      {basmala && (
        <ArabicText script="quran" size={textSize.arabic} color="goldText" style={styles.basmala}>
          {basmala}
        </ArabicText>
      )}
    </>
  );
}

// The negative margins take back the room that a line of Arabic reserves for stacked marks.
const styles = StyleSheet.create({
  name: { marginTop: -spacing.xl - spacing.xs, marginBottom: -spacing.xs },
  basmala: { marginBottom: -spacing.md },
});
