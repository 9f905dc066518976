import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CodeCard } from '../../components/CodeCard';
import { useCopyText } from '../../hooks/useCopyText';
import { useSharing } from '../../hooks/useSharing';

/** The session's code, link and QR image, with the ways to pass them on. */
export function SessionInvite({ session: { code, url }, onDone }) {
  const { t } = useTranslation('live');
  const { shareText } = useSharing();
  const copyText = useCopyText();

  return (
    <>
      <CodeCard code={code} url={url} />
      <AppText variant="caption" color="textMuted" align="center">
        {t('invite.hint')}
      </AppText>
      <ButtonRow>
        <Button
          label={t('share')}
          icon="share-outline"
          variant="secondary"
          onPress={() => shareText(t('invite.message', { code, url }))}
        />
        <Button
          label={t('invite.copyLink')}
          icon="copy-outline"
          variant="secondary"
          onPress={() => copyText(url)}
        />
      </ButtonRow>
      <Button label={t('invite.done')} icon="book-outline" onPress={onDone} />
    </>
  );
}
