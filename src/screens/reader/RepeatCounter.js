import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Touchable } from '../../components/Touchable';
import { useCounterActions } from '../../hooks/reading/useCounterActions';
import { showErrorToast } from '../../i18n/showErrorToast';
import { showToast } from '../../store/useToastStore';
import { COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';

const RING_SIZE = 140;
const MIN_DOT_COUNT = 24;
const MAX_DOT_COUNT = 100;

/** Every repetition gets the same number of dots, up to `MAX_DOT_COUNT` repetitions. */
function listDotColors({ count, target }) {
  const dotCount = Math.min(target * Math.ceil(MIN_DOT_COUNT / target), MAX_DOT_COUNT);
  const filledCount = Math.floor((count * dotCount) / target);
  const filledColor = count === target ? 'gold' : 'primary';
  return Array.from({ length: dotCount }, (_, index) =>
    index < filledCount ? filledColor : 'border',
  );
}

/** A dotted ring that counts taps up to `counter.target`. `title` names what is repeated. */
export function RepeatCounter({ counter, title, children }) {
  const { t } = useTranslation('reader');
  const { incrementCounter, decrementCounter, setCount } = useCounterActions();
  const { count, target } = counter;
  const isComplete = count === target;
  const color = isComplete ? 'goldText' : 'primary';

  async function countRepetition() {
    const nextCounter = await incrementCounter(counter);
    if (nextCounter.count < nextCounter.target) {
      Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    } else {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    }
  }

  async function resetCount() {
    await setCount(counter, 0);
    const restoreCount = () => setCount(counter, count).catch(showErrorToast);
    showToast({
      message: t('counter.wasReset'),
      action: { label: t('undo'), onPress: restoreCount },
    });
  }

  return (
    <Card style={styles.card}>
      <AppText variant="captionStrong" color="textMuted" align="center">
        {title}
      </AppText>
      <View style={styles.controls}>
        <Touchable
          aria-label={t(isComplete ? 'counter.completeLabel' : 'counter.label', {
            done: count,
            target,
          })}
          aria-live="polite"
          disabled={isComplete}
          onPress={() => countRepetition().catch(showErrorToast)}
        >
          <ProgressRing dotColors={listDotColors(counter)} size={RING_SIZE}>
            {isComplete ? (
              <Icon name="checkmark-circle" color={color} size={sizes.touchTarget} />
            ) : (
              <AppText variant="display" color={color} allowFontScaling={false}>
                {count}
              </AppText>
            )}
            <AppText
              variant="captionStrong"
              color="textMuted"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {`${count} / ${target}`}
            </AppText>
          </ProgressRing>
        </Touchable>
        <View style={styles.buttons}>
          <AppText variant="caption" color={isComplete ? color : 'textMuted'} align="center">
            {t(isComplete ? 'counter.complete' : 'counter.hint')}
          </AppText>
          <Button
            variant="secondary"
            icon="remove"
            label={t('counter.decrement')}
            isDisabled={count === 0}
            onPress={() => decrementCounter(counter).catch(showErrorToast)}
            style={styles.button}
          />
          <Button
            variant="secondary"
            icon="refresh"
            label={t('counter.reset')}
            isDisabled={count === 0}
            onPress={() => resetCount().catch(showErrorToast)}
            style={styles.button}
          />
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.sm, padding: spacing.md },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  buttons: { flexGrow: 1, flexBasis: RING_SIZE, gap: spacing.sm },
  button: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
