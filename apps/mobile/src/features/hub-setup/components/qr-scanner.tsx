import type { BarcodeScanningResult } from 'expo-camera';
import { hubIdInput } from '@porchlight/contract/typed-input';
import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Rect } from 'react-native-svg';
import { IconButton, Text, toast, useThemeColour } from '@/components/ui';

const VIEWFINDER_MAX_SIZE = 260;
const VIEWFINDER_RADIUS = 24;

type QrScannerProps = { onScanned: (hubId: string) => void; onClose: () => void };

export function QrScanner({ onScanned, onClose }: QrScannerProps) {
  const { t } = useTranslation(['hubSetup', 'common']);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const accent = useThemeColour('accent');
  const [hasInvalidCode, setHasInvalidCode] = useState(false);
  const size = Math.min(VIEWFINDER_MAX_SIZE, height * 0.55);
  const left = (width - size) / 2;
  const top = (height - size) / 2;
  // The scrim is a stroke around the viewfinder, wide enough to reach every screen edge.
  const scrimWidth = Math.max(width, height);

  function handleBarcode({ data }: BarcodeScanningResult) {
    const hubId = hubIdInput.safeParse(data);
    if (hubId.success)
      onScanned(hubId.data);
    else
      setHasInvalidCode(true);
  }

  function handleMountError() {
    onClose();
    toast.error(t('scanner.failed'), t('scanner.typeInstead'));
  }

  return (
    <Modal aria-label={t('scan')} animationType="fade" statusBarTranslucent navigationBarTranslucent supportedOrientations={['portrait', 'landscape']} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View className="flex-1 bg-black">
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={{
            barcodeTypes: ['qr'],
          }}
          onBarcodeScanned={handleBarcode}
          onMountError={handleMountError}
        />
        <View aria-hidden className="absolute inset-0">
          <Svg width="100%" height="100%">
            <Rect
              x={left - scrimWidth / 2}
              y={top - scrimWidth / 2}
              width={size + scrimWidth}
              height={size + scrimWidth}
              rx={VIEWFINDER_RADIUS + scrimWidth / 2}
              fill="none"
              stroke="black"
              strokeOpacity={0.55}
              strokeWidth={scrimWidth}
            />
            <Rect x={left} y={top} width={size} height={size} rx={VIEWFINDER_RADIUS} fill="none" stroke={accent} strokeWidth={3} />
          </Svg>
        </View>
        <View className="absolute inset-x-6 items-center" style={{ top: top + size + 20 }}>
          <View className="rounded-3xl bg-card px-5 py-2.5">
            <Text aria-live="polite" variant="row" className="text-center">{t(hasInvalidCode ? 'scanner.invalid' : 'scanner.hint')}</Text>
          </View>
        </View>
        <IconButton icon="close" label={t('common:close')} className="absolute bg-card" style={{ top: insets.top + 8, left: insets.left + 16 }} onPress={onClose} />
      </View>
    </Modal>
  );
}
