import type { Tint } from '@/components/art/light-colour';
import { useTranslation } from 'react-i18next';
import { colourName, whiteName } from './named-tints';

/** A light's colour or white in a word. Null for a light that has neither. */
export function useTintName({ hue, sat, ctKelvin }: Tint): string | null {
  const { t } = useTranslation('devices');
  if (hue !== null)
    return t(`tints.${colourName({ hue, sat: sat ?? 100 })}`);
  return ctKelvin === null
    ? null
    : t('light.namedWhite', {
        name: t(`tints.${whiteName(ctKelvin)}`),
      });
}
