import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { TextField } from '../../components/TextField';
import { showToast } from '../../store/useToastStore';
import { spacing, typography } from '../../theme';
import { INVITE_CODE_LENGTH, parseInviteCode } from '../../utils/codes';

const countSymbols = (text) => text.replace(/[\s-]/g, '').length;

/** The code field with Paste and Scan. Pasted text that holds a code becomes that code. */
export function CodeEntry({ text, hasActions, onChangeText }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isInvalid =
    !parseInviteCode(text) && (isSubmitted || countSymbols(text) >= INVITE_CODE_LENGTH);

  function changeText(newText) {
    const isMessage = countSymbols(newText) > INVITE_CODE_LENGTH;
    setIsSubmitted(false);
    onChangeText((isMessage && parseInviteCode(newText)) || newText);
  }

  async function pasteText() {
    const clipboardText = await Clipboard.getStringAsync();
    if (clipboardText) changeText(clipboardText);
    else showToast({ message: t('join.clipboardEmpty') });
  }

  return (
    <>
      <TextField
        label={t('join.code')}
        hint={hasActions ? t('join.codeHint') : undefined}
        error={isInvalid && t('join.codeInvalid')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => setIsSubmitted(true)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {hasActions && (
        <ButtonRow>
          <Button
            label={t('join.paste')}
            icon="clipboard-outline"
            variant="secondary"
            onPress={pasteText}
          />
          <Button
            label={t('join.scan')}
            icon="qr-code-outline"
            variant="secondary"
            onPress={() => navigation.navigate('Scanner')}
          />
        </ButtonRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
    letterSpacing: spacing.xs,
    textAlign: 'center',
  },
});
