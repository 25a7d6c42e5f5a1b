import type { Home } from '@porchlight/contract/homes';
import { i18n } from '@/lib/i18n';

const LOCALE = 'en-GB';

export function formatNumber(value: number, maximumFractionDigits: number): string {
  return value.toLocaleString(LOCALE, { maximumFractionDigits });
}

export function formatKwh(kwh: number | null): string {
  return kwh === null
    ? i18n.t('power:noData')
    : i18n.t('power:kwh', {
        value: formatNumber(kwh, kwh < 0.1
          ? 3
          : 2),
      });
}

export function formatWatts(watts: number | null): string {
  return watts === null
    ? i18n.t('power:noReading')
    : i18n.t('power:watts', {
        value: formatNumber(watts, watts < 10
          ? 1
          : 0),
      });
}

/** Returns null unless the home has a tariff and there is usage to price. */
export function formatCost(kwh: number | null, { tariffPerKwh, currency }: Home): string | null {
  return kwh === null || tariffPerKwh === null
    ? null
    : (kwh * tariffPerKwh).toLocaleString(LOCALE, { style: 'currency', currency });
}

export function formatTariff(tariffPerKwh: number, currency: string): string {
  return i18n.t('power:tariff.value', {
    price: tariffPerKwh.toLocaleString(LOCALE, { style: 'currency', currency, maximumFractionDigits: 5 }),
  });
}
