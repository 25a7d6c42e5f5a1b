import { SECOND } from '@porchlight/contract/limits';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';

/** A connected hub confirms a change within this time, so a normal save does not flash the notice. */
const DISPLAY_DELAY = 2 * SECOND;

export function HubSyncNotice() {
  const { t } = useTranslation('automations');
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(setIsVisible, DISPLAY_DELAY, true);
    return () => clearTimeout(timeout);
  }, []);

  return isVisible && <Notice className="mb-3" tone="info" icon="sync-alert" title={t('unsynced.title')} detail={t('unsynced.hint')} />;
}
