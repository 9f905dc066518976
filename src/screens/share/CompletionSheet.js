import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useSharing } from '../../hooks/useSharing';
import { radius } from '../../theme';
import { CompletionCard } from './CompletionCard';

/** Shows the completion card and shares it as an image. */
export function CompletionSheet({ group, round, partCount, readerCount, isVisible, onClose }) {
  const { t } = useTranslation('organiser');
  const sharing = useSharing();
  const cardRef = useRef(null);

  const shareCard = () =>
    sharing.shareView(cardRef, t('completion.fileName', { number: round.number }));

  return (
    <Sheet isVisible={isVisible} title={t('completion.sheetTitle')} onClose={onClose}>
      <View style={styles.preview}>
        <CompletionCard
          ref={cardRef}
          group={group}
          round={round}
          partCount={partCount}
          readerCount={readerCount}
        />
      </View>
      <Button label={t('completion.shareImage')} icon="share-outline" onPress={shareCard} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radius.feature, overflow: 'hidden' },
});
