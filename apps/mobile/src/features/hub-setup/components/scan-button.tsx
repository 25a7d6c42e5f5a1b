import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, haptics, toast } from '@/components/ui';
import { QrScanner } from './qr-scanner';

/** Renders nothing once the camera permission is denied, which leaves manual entry. */
export function ScanButton({ onScanned }: { onScanned: (hubId: string) => void }) {
  const { t } = useTranslation('hubSetup');
  const [permission, requestPermission] = useCameraPermissions();
  const [isScanning, setIsScanning] = useState(false);
  const [wasRequestDenied, setWasRequestDenied] = useState(false);

  async function openScanner() {
    if (permission?.granted || (await requestPermission()).granted) {
      setIsScanning(true);
      return;
    }
    setWasRequestDenied(true);
    toast.info(t('scanner.denied'), t('scanner.typeInstead'));
  }

  function handleScan(hubId: string) {
    haptics.success();
    setIsScanning(false);
    onScanned(hubId);
  }

  // Android also reports the status `denied` once a one-time grant has expired.
  const canRequestAgain = Platform.OS === 'android' && permission?.canAskAgain;
  if (wasRequestDenied || (permission?.status === 'denied' && !canRequestAgain))
    return null;
  return (
    <>
      <Button variant="secondary" icon="qrcode-scan" label={t('scan')} onPress={openScanner} />
      {isScanning && <QrScanner onScanned={handleScan} onClose={() => setIsScanning(false)} />}
    </>
  );
}
