import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TipCard } from '../../components/TipCard';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../runtime/RuntimeContext';
import { createThemedStyles, radius } from '../../theme';
import { parseLinkCode } from '../../utils/links';

/** Asks on mount, and checks again on return from system settings. Null until it is known. */
function useCameraPermission(camera) {
  const [isGranted, setIsGranted] = useState(null);
  useEffect(() => {
    camera.requestPermission().then(setIsGranted);
  }, [camera]);
  const recheckPermission = useCallback(async () => {
    if (await camera.hasPermission()) setIsGranted(true);
  }, [camera]);
  useForegroundEffect(recheckPermission);
  return isGranted;
}

export function ScannerScreen({ navigation }) {
  const { t } = useTranslation('groups');
  const styles = useStyles();
  const { camera } = useServices();
  const isGranted = useCameraPermission(camera);
  const [hasForeignCode, setHasForeignCode] = useState(false);
  const hasScannedRef = useRef(false);

  // The camera reports the same QR code on every frame.
  function handleScan(text) {
    if (hasScannedRef.current) return;
    const code = parseLinkCode(text);
    setHasForeignCode(!code);
    if (!code) return;
    hasScannedRef.current = true;
    navigation.popTo('Join', { code });
  }

  return (
    <Screen
      title={t('scanner.title')}
      footer={
        <Button
          label={t('scanner.typeCode')}
          icon="keypad-outline"
          variant="secondary"
          onPress={() => navigation.goBack()}
        />
      }
    >
      {isGranted === false ? (
        <EmptyState
          icon="camera-outline"
          title={t('scanner.deniedTitle')}
          message={t('scanner.deniedMessage')}
        >
          <Button
            label={t('scanner.openSettings')}
            icon="settings-outline"
            onPress={() => Linking.openSettings()}
          />
        </EmptyState>
      ) : (
        <>
          <TipCard tipId="scanner" message={t('scanner.tip')} />
          <View style={styles.viewfinder}>
            {isGranted && <camera.QrScanner onScan={handleScan} style={StyleSheet.absoluteFill} />}
            <View style={styles.frame} />
          </View>
          {hasForeignCode ? (
            <Banner
              role="alert"
              tone="danger"
              icon="alert-circle-outline"
              message={t('scanner.foreignCode')}
            />
          ) : (
            <Banner tone="primary" icon="scan-outline" message={t('scanner.hint')} />
          )}
        </>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.feature,
    backgroundColor: colors.featureStart,
  },
  frame: {
    width: '66%',
    aspectRatio: 1,
    borderRadius: radius.sheet,
    borderWidth: 3,
    borderColor: colors.gold,
  },
}));
