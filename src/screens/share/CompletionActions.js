import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { CompletionSheet } from './CompletionSheet';

/** What a completed Qur'an or Cevşen round offers: its closing text and a card to share. */
export function CompletionActions({ board: { group, round, parts } }) {
  const { t } = useTranslation('organiser');
  const navigation = useNavigation();
  const [isSharing, setIsSharing] = useState(false);
  const readerIds = new Set(parts.map((part) => part.claimedBy).filter(Boolean));

  const openClosingText = () =>
    navigation.navigate('Reader', {
      reading: { book: group.book, unit: 'closing', indexes: [] },
      source: { type: 'lookup' },
    });

  return (
    <>
      <RowGroup>
        <ListRow
          title={t(`completion.closing.${group.book}`)}
          subtitle={t(`completion.closingHint.${group.book}`)}
          icon="book-outline"
          tone="gold"
          hasChevron
          onPress={openClosingText}
        />
        <ListRow
          title={t('completion.share')}
          subtitle={t('completion.shareHint')}
          icon="image-outline"
          onPress={() => setIsSharing(true)}
        />
      </RowGroup>
      <CompletionSheet
        group={group}
        round={round}
        partCount={parts.length}
        readerCount={readerIds.size}
        isVisible={isSharing}
        onClose={() => setIsSharing(false)}
      />
    </>
  );
}
