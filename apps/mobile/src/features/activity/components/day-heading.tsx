import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { formatInZone } from '@/lib/time';
import { useHome, useSnapshot } from '@/stores/home-store';
import { getLocalDate } from '../feed-rows';

export function DayHeading({ at }: { at: string }) {
  const { t } = useTranslation('activity');
  const { timeZone } = useHome();
  const todayStart = Date.parse(useSnapshot(snapshot => snapshot.today?.start ?? snapshot.now));
  const relativeNames = {
    [getLocalDate(todayStart - 1, timeZone)]: t('yesterday'),
    [getLocalDate(todayStart, timeZone)]: t('today'),
  };
  return (
    <Text role="heading" aria-level={2} variant="section" className="px-1 pb-2.5">
      {relativeNames[getLocalDate(at, timeZone)] ?? formatInZone(at, timeZone, 'dddd D MMMM')}
    </Text>
  );
}
