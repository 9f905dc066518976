import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';

/** The screen that a group's screens show while `boardQuery` has no data. */
export function BoardFallback({ title, boardQuery }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      {boardQuery.error?.code === 'group_not_found' ? (
        <EmptyState
          icon="exit-outline"
          title={t('board.goneTitle')}
          message={t('board.goneMessage')}
        >
          <Button label={t('board.goHome')} onPress={() => navigation.popToTop()} />
        </EmptyState>
      ) : (
        <QueryFallback query={boardQuery} skeletonHeights={[156, 60, 60, 60, 60, 60]} />
      )}
    </Screen>
  );
}
