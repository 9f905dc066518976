import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';

import { DisplayNameField } from '../../components/DisplayNameField';
import { ErrorBanner } from '../../components/ErrorBanner';
import { RecoveryCodeCard } from '../../components/RecoveryCodeCard';
import { useCompleteOnboardingMutation } from '../../hooks/account/useCompleteOnboardingMutation';
import { useDisplayNameForm } from '../../hooks/account/useDisplayNameForm';
import { LanguageChoices } from './LanguageChoices';
import { OnboardingStep } from './OnboardingStep';
import { StorageNotice } from './StorageNotice';
import { WelcomeStep } from './WelcomeStep';

const STEPS = ['language', 'name', 'recoveryCode'];
const WELCOME_INDEX = -1;

export function OnboardingScreen() {
  const { t } = useTranslation('account');
  const [stepIndex, setStepIndex] = useState(WELCOME_INDEX);
  const { control, handleSubmit } = useDisplayNameForm();
  const completion = useCompleteOnboardingMutation();

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (stepIndex === WELCOME_INDEX) return false;
        setStepIndex(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  function showNextStep() {
    Keyboard.dismiss();
    setStepIndex(stepIndex + 1);
  }

  if (stepIndex === WELCOME_INDEX) return <WelcomeStep onStart={showNextStep} />;

  const step = STEPS[stepIndex];
  const stepProps = {
    title: t(`onboarding.${step}.title`),
    message: t(`onboarding.${step}.message`),
    stepIndex,
    stepCount: STEPS.length,
    onBack: () => setStepIndex(stepIndex - 1),
  };

  if (step === 'language') {
    return (
      <OnboardingStep key={step} {...stepProps} icon="language-outline" onNext={showNextStep}>
        <LanguageChoices />
      </OnboardingStep>
    );
  }

  if (step === 'name') {
    const submitName = handleSubmit(showNextStep);
    return (
      <OnboardingStep key={step} {...stepProps} icon="person-outline" onNext={submitName}>
        <DisplayNameField control={control} onSubmitEditing={submitName} />
        <StorageNotice />
      </OnboardingStep>
    );
  }

  return (
    <OnboardingStep
      key={step}
      {...stepProps}
      icon="key-outline"
      isLoading={completion.isPending}
      onNext={handleSubmit(({ displayName }) => completion.mutate(displayName))}
    >
      <RecoveryCodeCard />
      <ErrorBanner error={completion.error} />
    </OnboardingStep>
  );
}
