import type { Colour } from '@/components/art/light-colour';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { twMerge } from 'tailwind-merge';
import { hueColour } from '@/components/art/light-colour';
import { lazySkia } from '@/components/skia/lazy-skia';
import { adjustableProps } from '@/components/ui';
import { colourName } from './named-tints';
import { colourAt, pointOf } from './wheel-geometry';

const SIZE = 232;
const THUMB = 36;
/** The thumb stays inside the disc, so its outer band is all fully saturated. */
const REACH = (SIZE - THUMB) / 2;

const HueDisc = lazySkia(() => import('./hue-disc'));

type ColourWheelProps = { colour: Colour | null; disabled?: boolean; onChange: (colour: Colour) => void };

/** A finger sets hue and saturation together. Keys and screen readers turn the hue. */
export function ColourWheel({ colour, disabled, onChange }: ColourWheelProps) {
  const { t } = useTranslation('devices');
  const follow = ({ x, y }: { x: number; y: number }) => onChange(colourAt({ x: x - SIZE / 2, y: y - SIZE / 2 }, REACH));
  const drag = usePanGesture({
    enabled: !disabled,
    runOnJS: true,
    onActivate: follow,
    minDistance: 2,
    onUpdate: follow,
  });
  const tap = useTapGesture({ enabled: !disabled, runOnJS: true, onActivate: follow });
  const gesture = useCompetingGestures(drag, tap);
  const thumb = colour && pointOf(colour, REACH);

  const adjustable = adjustableProps({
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
      <View {...adjustable} className={twMerge('items-center justify-center self-center rounded-full bg-field', disabled && 'opacity-40')} style={{ width: SIZE, height: SIZE }}>
        <View className="pointer-events-none absolute inset-0"><HueDisc size={SIZE} /></View>
        {thumb && (
          <View
            className="pointer-events-none rounded-full border-4 border-white shadow-thumb"
            style={{
              width: THUMB,
              height: THUMB,
              backgroundColor: hueColour(colour),
              transform: [
                { translateX: thumb.x },
                { translateY: thumb.y },
              ],
            }}
          />
        )}
      </View>
    </GestureDetector>
  );
}
