import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardFallback } from '../../components/BoardFallback';
import { Button } from '../../components/Button';
import { CodeCard } from '../../components/CodeCard';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { TipCard } from '../../components/TipCard';
import { useBoardQuery } from '../../hooks/groups/useBoardQuery';
import { useCopyText } from '../../hooks/useCopyText';
import { useSharing } from '../../hooks/useSharing';

export function InviteScreen({ route }) {
  const { t } = useTranslation('groups');
  const boardQuery = useBoardQuery(route.params.groupId);
  const sharing = useSharing();
  const copyText = useCopyText();
  const cardRef = useRef(null);
  if (!boardQuery.data) return <BoardFallback title={t('invite.title')} boardQuery={boardQuery} />;

  const { name, inviteCode: code, inviteUrl: url } = boardQuery.data.group;
  return (
    <Screen
      title={t('invite.title')}
      footer={
        <Button
          label={t('invite.share')}
          icon="share-social-outline"
          onPress={() => sharing.shareText(t('invite.message', { name, code, url }))}
        />
      }
    >
      <TipCard tipId="invite" message={t('invite.tip')} />
      <CodeCard ref={cardRef} title={name} code={code} url={url} />
      <RowGroup>
        <ListRow icon="copy-outline" title={t('invite.copyCode')} onPress={() => copyText(code)} />
        <ListRow icon="link-outline" title={t('invite.copyLink')} onPress={() => copyText(url)} />
        <ListRow
          icon="image-outline"
          title={t('invite.shareImage')}
          onPress={() => sharing.shareView(cardRef, 'halka.png')}
        />
      </RowGroup>
    </Screen>
  );
}
