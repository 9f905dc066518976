import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { TipCard } from '../../components/TipCard';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { formatRecoveryCode, parseInviteCode, parseRecoveryCode } from '../../utils/codes';

export function CodeEntryStep({ isLoading, error, onSubmit }) {
  const { t } = useTranslation('account');
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState(null);
  const recoveryCode = parseRecoveryCode(text);

  function changeText(newText) {
    const parsedCode = parseRecoveryCode(newText);
    const isPasted = newText.length > text.length + 1;
    setText(isPasted && parsedCode ? formatRecoveryCode(parsedCode) : newText);
  }

  async function pasteCode() {
    const clipboardText = await Clipboard.getStringAsync();
    const parsedCode = parseRecoveryCode(clipboardText);
    setText(parsedCode ? formatRecoveryCode(parsedCode) : clipboardText);
    setSubmittedText(parsedCode ? null : clipboardText);
  }

  function submitCode() {
    setSubmittedText(text);
    if (recoveryCode && !isLoading) onSubmit(recoveryCode);
  }

  function getFieldError() {
    if (submittedText !== text) return undefined;
    if (recoveryCode) return error && getErrorMessage(t, error);
    return t(parseInviteCode(text) ? 'restore.isInviteCode' : 'restore.isMalformed');
  }

  return (
    <Screen
      title={t('restore.title')}
      footer={
        <Button
          label={t('restore.submit')}
          icon="key-outline"
          isLoading={isLoading}
          onPress={submitCode}
        />
      }
    >
      <AppText>{t('restore.message')}</AppText>
      <TextField
        label={t('recoveryCode.title')}
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
        hint={t('restore.hint')}
        error={getFieldError()}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
      />
      <Button
        label={t('restore.paste')}
        icon="clipboard-outline"
        variant="secondary"
        onPress={pasteCode}
      />
      <TipCard tipId="restore" message={t('restore.tip')} />
    </Screen>
  );
}
