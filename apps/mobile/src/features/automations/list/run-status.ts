import dayjs from 'dayjs';
import { i18n } from '@/lib/i18n';
import { formatInZone } from '@/lib/time';

export type HomeTime = { now: number; timeZone: string };

const RELATIVE_DAY_NAMES: Record<number, 'yesterday' | 'today' | 'tomorrow' | undefined> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

const t = i18n.getFixedT(null, 'automations');

function formatRunTime(instant: string, { now, timeZone }: HomeTime): string {
  const runDate = dayjs.utc(formatInZone(instant, timeZone, 'YYYY-MM-DD'));
  const currentDate = dayjs.utc(formatInZone(now, timeZone, 'YYYY-MM-DD'));
  const time = formatInZone(instant, timeZone, 'HH:mm');

  const relativeDayName = RELATIVE_DAY_NAMES[runDate.diff(currentDate, 'day')];
  if (relativeDayName)
    return t(`run.${relativeDayName}`, { time });
  const datePattern = runDate.isSame(currentDate, 'year')
    ? 'ddd D MMM'
    : 'D MMM YYYY';
  return t('run.onDate', {
    date: runDate.format(datePattern),
    time,
  });
}

/** Describes the next run if one is ahead, and otherwise the last. A cached `nextRun` may be in the past. */
export function describeRunStatus({ nextRun, lastRun }: { nextRun?: string | null; lastRun: string | null }, homeTime: HomeTime): string {
  if (nextRun && Date.parse(nextRun) > homeTime.now) {
    return t('run.next', {
      when: formatRunTime(nextRun, homeTime),
    });
  }
  if (lastRun) {
    return t('run.last', {
      when: formatRunTime(lastRun, homeTime),
    });
  }
  return t('run.never');
}
