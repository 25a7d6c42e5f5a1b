import { useState } from 'react';
import { haptics } from '@/components/ui';
import { useMessage } from '@/lib/realtime/messages';

/** Each different press heard from a remote, oldest first. One push may send several: a press, a hold and a release. */
export function usePresses(remoteId: string): string[] {
  const [presses, setPresses] = useState<string[]>([]);
  useMessage('report', (report) => {
    if (report.deviceId !== remoteId || report.attr !== 'press')
      return;
    haptics.select();
    setPresses(heard => (heard.includes(report.value)
      ? heard
      : [...heard, report.value]));
  });
  return presses;
}
