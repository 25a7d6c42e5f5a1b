import type { Device } from '@porchlight/contract/devices';
import type { TFunction } from 'i18next';
import { formatWatts } from '@/features/power/format';

export function tileStatus({ type, state, battery, capabilities }: Device, t: TFunction<'home'>): string {
  switch (type) {
    case 'light':
    case 'outlet':
      if (!state.on)
        return t('tile.off');
      if (state.level !== null && capabilities.includes('level'))
        return t('tile.level', { level: state.level });
      return state.watts === null
        ? t('tile.on')
        : t('tile.watts', {
            watts: formatWatts(state.watts),
          });
    case 'contact':
      if (state.contactOpen === null)
        return t('tile.noReading');
      return t(state.contactOpen ? 'tile.open' : 'tile.closed');
    case 'motion':
      return t(state.motion ? 'tile.motion' : 'tile.noMotion');
    case 'remote':
      return battery === null
        ? t('tile.remote')
        : t('tile.battery', { percent: battery });
  }
}
