import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { getReadingForPage } from '../../data/pages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { sizes } from '../../theme';

const LINE_HEIGHTS = Array(7).fill(sizes.iconTile);

export function ConnectingState({ error, onRetry }) {
  const { t } = useTranslation('live');
  const isOnline = useIsOnline();
  if (error || !isOnline) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <>
      <AppText color="textMuted" align="center">
        {t('listen.connectingTitle')}
      </AppText>
      <Skeleton heights={LINE_HEIGHTS} />
    </>
  );
}

export function NotFoundState() {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('listen.notFoundTitle')}
      message={t('listen.notFoundMessage')}
    >
      <Button
        label={t('listen.enterCode')}
        icon="keypad-outline"
        onPress={() => navigation.replace('Join')}
      />
    </EmptyState>
  );
}

/** The host's page id is from a version of the app with other pages. */
export function UnknownPageState() {
  const { t } = useTranslation('live');
  return (
    <EmptyState
      icon="download-outline"
      title={t('listen.unknownPageTitle')}
      message={t('listen.unknownPageMessage')}
    />
  );
}

export function EndedState({ reason, pageId }) {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const openReader = () =>
    navigation.replace('Reader', {
      reading: getReadingForPage(pageId),
      source: { type: 'lookup' },
      startPageId: pageId,
    });
  return (
    <EmptyState
      icon="radio-outline"
      title={t('ended.title')}
      message={t([`ended.reasons.${reason}`, 'ended.reasons.unknown'])}
    >
      <Button label={t('done')} icon="checkmark" onPress={() => navigation.goBack()} />
      {pageId ? (
        <Button
          label={t('listen.keepReading')}
          icon="book-outline"
          variant="secondary"
          onPress={openReader}
        />
      ) : null}
    </EmptyState>
  );
}
