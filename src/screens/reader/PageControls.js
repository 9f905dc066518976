import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';
import { StepControls } from './StepControls';

/** Turns pages without a swipe, and opens the list of pages. */
export function PageControls({ pageIndex, pageCount, onPageIndexChange, onShowPageList }) {
  const { t } = useTranslation('reader');
  if (pageCount === 1) return null;
  const pageNumber = pageIndex + 1;
  return (
    <StepControls
      nextLabel={t('pages.next')}
      previousLabel={t('pages.previous')}
      onNext={pageNumber < pageCount ? () => onPageIndexChange(pageIndex + 1) : undefined}
      onPrevious={pageIndex > 0 ? () => onPageIndexChange(pageIndex - 1) : undefined}
    >
      <Touchable
        aria-label={t('pages.jumpLabel', { pageNumber, pageCount })}
        onPress={onShowPageList}
        style={styles.jumpButton}
      >
        <Icon name="grid-outline" color="textMuted" size={sizes.iconSmall} />
        <AppText variant="row">{`${pageNumber} / ${pageCount}`}</AppText>
      </Touchable>
    </StepControls>
  );
}

const styles = StyleSheet.create({
  jumpButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
