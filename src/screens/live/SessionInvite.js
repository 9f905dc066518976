import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CodeCard } from '../../components/CodeCard';
import { useCopyText } from '../../hooks/useCopyText';
import { showErrorToast } from '../../i18n/showErrorToast';
import { useServices } from '../../runtime/RuntimeContext';

/** The session's code, link and QR image, with the ways to pass them on. */
export function SessionInvite({ session: { code, url }, onDone }) {
  const { t } = useTranslation('live');
  const { sharing } = useServices();
  const copyText = useCopyText();

  async function shareInvitation() {
    try {
      await sharing.shareText(t('invite.message', { code, url }));
    } catch (error) {
      showErrorToast(t, error);
    }
  }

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
          onPress={shareInvitation}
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
