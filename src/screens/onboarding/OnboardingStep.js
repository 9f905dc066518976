import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Emblem } from '../../components/Emblem';
import { Screen } from '../../components/Screen';
import { createThemedStyles, radius, spacing } from '../../theme';

const EMBLEM_SIZE = 96;

function ProgressDots({ stepIndex, stepCount }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.progress', { number: stepIndex + 1, total: stepCount })}
      style={styles.dots}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < stepIndex && styles.completedDot,
            index === stepIndex && styles.currentDot,
          ]}
        />
      ))}
    </View>
  );
}

export function OnboardingStep({
  icon,
  title,
  message,
  stepIndex,
  stepCount,
  isLoading,
  onBack,
  onNext,
  children,
}) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const isLastStep = stepIndex === stepCount - 1;
  const footer = (
    <>
      <ProgressDots stepIndex={stepIndex} stepCount={stepCount} />
      <ButtonRow>
        <Button label={t('back')} icon="arrow-back" variant="secondary" onPress={onBack} />
        <Button
          label={t(isLastStep ? 'onboarding.finish' : 'onboarding.next')}
          icon={isLastStep ? 'checkmark' : 'arrow-forward'}
          isLoading={isLoading}
          onPress={onNext}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.heading}>
        <Emblem icon={icon} size={EMBLEM_SIZE} />
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, padding: spacing.xs },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  completedDot: { backgroundColor: colors.gold },
  currentDot: { width: spacing.xl, backgroundColor: colors.primary },
}));
