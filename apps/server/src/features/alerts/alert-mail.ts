import type { HomeEvent } from '@porchlight/contract/events';
import type { MailContent } from '../../mail/render-mail';
import type { Settings } from '../../settings';
import type { HomeChange } from '../homes/home-change';
import { MINUTE } from '@porchlight/contract/limits';
import { buildAppLink } from '../app-links/app-link';

const MAX_LISTED_EVENTS = 20;
const DELAY_NOTICE_THRESHOLD = 2 * MINUTE;

function getAdvice({ topic, deviceId, at }: HomeEvent, now: string): string | null {
  if (topic === 'test')
    return 'Alerts reach you at this address.';
  if (topic === 'lowBattery')
    return 'Replace the battery soon, or the device will stop reporting.';
  if (topic === 'offline' && deviceId === null)
    return 'Check the hub’s power, network and Zigbee stick. Until it works again, no sensor can alert you.';
  if (topic === 'offline')
    return 'A sensor that is offline cannot alert you. Check its battery, and that it is within range.';
  if (Date.parse(now) - Date.parse(at) >= DELAY_NOTICE_THRESHOLD)
    return 'This message is late because your hub could not reach Porchlight at the time.';
  return null;
}

export function buildAlertMail(settings: Settings, { home, now }: HomeChange, events: HomeEvent[]): Omit<MailContent, 'to'> {
  const timeFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone: home.timeZone,
    day: 'numeric',
    month: 'long',
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  const heading = (events.length === 1 && events[0]?.summary) || `${events.length} alerts`;
  const paragraphs = events.slice(0, MAX_LISTED_EVENTS).map(event => `${event.summary} on ${timeFormat.format(new Date(event.at))}.`);
  if (events.length > MAX_LISTED_EVENTS)
    paragraphs.push(`Activity lists ${events.length - MAX_LISTED_EVENTS} more.`);
  paragraphs.push(...new Set(events.flatMap(event => getAdvice(event, now) ?? [])));
  return {
    subject: `${heading} – ${home.name}`,
    heading,
    paragraphs,
    action: {
      label: 'Open Activity',
      url: buildAppLink(settings, 'activity'),
    },
    footer: `You get alerts for ${home.name}. To change them, open Settings, then Notifications, in the app.`,
  };
}
