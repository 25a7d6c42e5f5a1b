import { useTranslation } from 'react-i18next';
import { formatInZone, phoneTimeZone } from '@/lib/time';
import { useHome, useSnapshot } from '@/stores/home-store';

/** Returns a note that names the home's time zone, or undefined if the phone's zone shows the same time. */
export function useTimeZoneNote(): string | undefined {
  const { t } = useTranslation('automations');
  const { timeZone } = useHome();
  const now = useSnapshot(snapshot => snapshot.now);
  if (formatInZone(now, timeZone, 'D HH:mm') === formatInZone(now, phoneTimeZone(), 'D HH:mm'))
    return undefined;
  return t('timeZoneNote', {
    timeZone: timeZone.replaceAll('_', ' '),
  });
}
