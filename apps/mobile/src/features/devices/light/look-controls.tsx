import type { Setting } from '@porchlight/contract/commands';
import type { Traits } from '@porchlight/contract/devices';
import type { Look } from '@porchlight/contract/scenes';
import type { Colour } from '@/components/art/light-colour';
import { KELVIN } from '@porchlight/contract/limits';
import { clampKelvin } from '@porchlight/domain/device-state';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hueColour, whiteColour } from '@/components/art/light-colour';
import { useLightColour } from '@/components/art/use-light-colour';
import { SegmentedControl, Slider } from '@/components/ui';
import { ColourWheel } from './colour-wheel';
import { COLOURS, KELVIN_STEP, roundKelvin, sameColour, WHITES } from './named-tints';
import { Swatches } from './swatches';

type LookControlsProps = { traits: Traits; look: Omit<Look, 'on'>; disabled?: boolean; onSet: (setting: Setting) => void };

function WhiteControls({ traits, look, disabled, onSet }: LookControlsProps) {
  const { t } = useTranslation('devices');
  const { min, max } = traits.ctRange ?? KELVIN;
  const reachable = (kelvin: number) => clampKelvin(roundKelvin(kelvin), traits.ctRange);
  const shown = look.ctKelvin && roundKelvin(reachable(look.ctKelvin));
  const set = (kelvin: number) => onSet({
    cluster: 'ct',
    value: reachable(kelvin),
  });
  const colourAt = (share: number) => whiteColour(min + (max - min) * share);
  const swatches = WHITES
    .filter(({ kelvin }) => roundKelvin(reachable(kelvin)) === kelvin)
    .map(({ name, kelvin }) => ({
      label: t(`tints.${name}`),
      colour: whiteColour(kelvin),
      selected: kelvin === shown,
      onPress: () => set(kelvin),
    }));
  return (
    <>
      <Slider
        label={t('light.temperature')}
        min={min}
        max={max}
        step={KELVIN_STEP}
        largeStep={KELVIN_STEP * 5}
        value={reachable(shown ?? min)}
        valueText={shown
          ? t('kelvin', { value: shown })
          : t('notSet')}
        colours={[
          colourAt(0),
          colourAt(0.2),
          colourAt(0.4),
          colourAt(0.6),
          colourAt(0.8),
          colourAt(1),
        ]}
        thumbColour={shown
          ? whiteColour(shown)
          : undefined}
        disabled={disabled}
        onChange={set}
      />
      <Swatches label={t('light.whites')} swatches={swatches} disabled={disabled} />
    </>
  );
}

function ColourControls({ look, disabled, onSet }: LookControlsProps) {
  const { t } = useTranslation('devices');
  const colour = look.hue === null
    ? null
    : { hue: look.hue, sat: look.sat ?? 100 };
  const hue = look.hue ?? 0;
  const set = (value: Colour) => onSet({ cluster: 'color', value });
  const swatches = COLOURS.map(({ name, ...value }) => ({
    label: t(`tints.${name}`),
    colour: hueColour(value),
    selected: colour !== null && sameColour(colour, value),
    onPress: () => set(value),
  }));
  return (
    <>
      <ColourWheel colour={colour} disabled={disabled} onChange={set} />
      <Swatches label={t('light.colours')} swatches={swatches} disabled={disabled} />
      <Slider
        label={t('light.saturation')}
        min={0}
        max={100}
        value={colour?.sat ?? 0}
        valueText={colour
          ? t('percent', { value: colour.sat })
          : t('notSet')}
        colours={[
          hueColour({ hue, sat: 0 }),
          hueColour({ hue, sat: 100 }),
        ]}
        thumbColour={colour
          ? hueColour(colour)
          : undefined}
        disabled={disabled}
        onChange={sat => set({ hue, sat })}
      />
    </>
  );
}

/** Opens on what the light shows, and moves over when the light does. */
function WhiteOrColour(props: LookControlsProps) {
  const { t } = useTranslation('devices');
  const showing: 'white' | 'colour' = props.look.hue === null
    ? 'white'
    : 'colour';
  const [view, setView] = useState({ tab: showing, showing });
  if (view.showing !== showing)
    setView({ tab: showing, showing });
  const options = (['white', 'colour'] as const).map(value => ({
    value,
    label: t(`light.${value}`),
  }));
  return (
    <>
      <SegmentedControl label={t('light.kind')} options={options} value={view.tab} disabled={props.disabled} onChange={tab => setView({ tab, showing })} />
      {view.tab === 'white'
        ? <WhiteControls {...props} />
        : <ColourControls {...props} />}
    </>
  );
}

/** Brightness, white and colour, as far as the light has them. Device detail and the scene editor share these. */
export function LookControls(props: LookControlsProps) {
  const { traits: { capabilities }, look, disabled, onSet } = props;
  const { t } = useTranslation('devices');
  const hasWhite = capabilities.includes('ct');
  const hasColour = capabilities.includes('color');
  const glow = useLightColour(look);
  return (
    <View className="gap-4">
      {capabilities.includes('level') && (
        <Slider
          label={t('light.brightness')}
          min={1}
          max={100}
          value={look.level ?? 100}
          valueText={look.level === null
            ? t('notSet')
            : t('percent', { value: look.level })}
          colours={[`${glow}80`, glow]}
          fillToThumb
          disabled={disabled}
          onChange={value => onSet({ cluster: 'level', value })}
        />
      )}
      {hasWhite && hasColour && <WhiteOrColour {...props} />}
      {hasWhite && !hasColour && <WhiteControls {...props} />}
      {hasColour && !hasWhite && <ColourControls {...props} />}
    </View>
  );
}
