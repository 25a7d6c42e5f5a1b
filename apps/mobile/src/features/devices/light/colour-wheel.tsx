import type { Colour } from '@/components/art/light-colour';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { twMerge } from 'tailwind-merge';
import { hueColour } from '@/components/art/light-colour';
import { lazySkia } from '@/components/skia/lazy-skia';
import { adjustableProps } from '@/components/ui';
import { colourName } from './named-tints';
import { convertColourToPoint, convertPointToColour } from './wheel-geometry';

const WHEEL_SIZE = 232;
const THUMB_SIZE = 36;
/** Large enough to stay visible around a fingertip. */
const PRESSED_THUMB_SCALE = 1.6;
/** Smaller than the wheel's radius, so that the thumb stays inside the wheel. */
const FULL_SATURATION_RADIUS = (WHEEL_SIZE - THUMB_SIZE) / 2;

const HueDisc = lazySkia(() => import('./hue-disc'));

function Thumb({ colour, isPressed }: { colour: Colour; isPressed: boolean }) {
  const { x, y } = convertColourToPoint(colour, FULL_SATURATION_RADIUS);
  const transform = [
    { translateX: x },
    { translateY: y },
    {
      scale: isPressed ? PRESSED_THUMB_SCALE : 1,
    },
  ];
  return (
    <View
      className="pointer-events-none rounded-full border-4 border-white shadow-thumb"
      style={{
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        backgroundColor: hueColour(colour),
        transform,
      }}
    />
  );
}

type ColourWheelProps = { colour: Colour | null; disabled?: boolean; onChange: (colour: Colour) => void };

/** A touch sets hue and saturation. The keyboard and screen reader actions set the hue only. */
export function ColourWheel({ colour, disabled, onChange }: ColourWheelProps) {
  const { t } = useTranslation('devices');
  const [isPressed, setIsPressed] = useState(false);

  function handleTouch({ x, y }: { x: number; y: number }) {
    onChange(convertPointToColour({ x: x - WHEEL_SIZE / 2, y: y - WHEEL_SIZE / 2 }, FULL_SATURATION_RADIUS));
  }

  const pan = usePanGesture({
    enabled: !disabled,
    runOnJS: true,
    // Below the ScrollView's threshold, so that a vertical drag moves the thumb and not the screen.
    minDistance: 2,
    onBegin: () => setIsPressed(true),
    onActivate: handleTouch,
    onUpdate: handleTouch,
    onFinalize: () => setIsPressed(false),
  });
  const tap = useTapGesture({ enabled: !disabled, runOnJS: true, onActivate: handleTouch });
  const gesture = useCompetingGestures(pan, tap);

  const accessibilityProps = adjustableProps({
    label: t('light.wheel'),
    min: 0,
    max: 359,
    step: 5,
    largeStep: 15,
    value: colour?.hue ?? 0,
    valueText: colour
      ? t('light.hue', {
          name: t(`tints.${colourName(colour)}`),
          hue: colour.hue,
        })
      : t('notSet'),
    disabled,
    onChange: hue => onChange({ hue, sat: colour?.sat || 100 }),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View {...accessibilityProps} className={twMerge('items-center justify-center self-center rounded-full bg-field', disabled && 'opacity-40')} style={{ width: WHEEL_SIZE, height: WHEEL_SIZE }}>
        <View className="pointer-events-none absolute inset-0"><HueDisc size={WHEEL_SIZE} fullSaturationRadius={FULL_SATURATION_RADIUS} /></View>
        {colour && <Thumb colour={colour} isPressed={isPressed} />}
      </View>
    </GestureDetector>
  );
}
