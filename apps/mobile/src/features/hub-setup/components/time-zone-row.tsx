import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickSheet, Row } from '@/components/ui';
import { formatTimeZone, TIME_ZONE_OPTIONS } from '../time-zones';

export function TimeZoneRow({ value, onChange }: { value: string; onChange: (zone: string) => void }) {
  const { t } = useTranslation('hubSetup');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row icon="earth" tone="info" label={t('timeZone')} detail={formatTimeZone(value)} onPress={() => setIsOpen(true)} />
      <PickSheet open={isOpen} title={t('timeZone')} options={TIME_ZONE_OPTIONS} value={value} onPick={onChange} onClose={() => setIsOpen(false)} />
    </>
  );
}
