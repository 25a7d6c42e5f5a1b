import type { Adjustable } from './adjustable';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { twMerge } from 'tailwind-merge';
import { adjustableProps, clamp } from './adjustable';
import { Text } from './text';

const THUMB_SIZE = 32;

type SliderProps = Adjustable & {
  colours: readonly [string, string, ...string[]];
  thumbColour?: string;
  /** Ends the gradient at the thumb, so that its length shows `value`. By default it spans the track. */
  fillToThumb?: boolean;
};

/** A controlled component: the thumb position derives from `value`, so a rollback moves it too. */
export function Slider({ colours, thumbColour, fillToThumb = false, ...adjustable }: SliderProps) {
  const { label, value, valueText, min, max, step = 1, disabled, onChange } = adjustable;
  const [trackWidth, setTrackWidth] = useState(0);
  const [isPressed, setIsPressed] = useState(false);

  function getValueAt(x: number): number {
    const fraction = (x - THUMB_SIZE / 2) / (trackWidth - THUMB_SIZE);
    return clamp(Math.round((min + fraction * (max - min)) / step) * step, { min, max });
  }

  const pan = usePanGesture({
    enabled: !disabled,
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-14, 14],
    onBegin: () => setIsPressed(true),
    onActivate: ({ x }) => onChange(getValueAt(x)),
    onUpdate: ({ x }) => {
      const nextValue = getValueAt(x);
      if (nextValue !== value)
        onChange(nextValue);
    },
    onFinalize: () => setIsPressed(false),
  });
  const tap = useTapGesture({
    enabled: !disabled,
    runOnJS: true,
    maxDistance: 10,
    onActivate: ({ x }) => onChange(getValueAt(x)),
  });
  const gesture = useCompetingGestures(pan, tap);
  const thumbFraction = (clamp(value, { min, max }) - min) / (max - min || 1);
  const fillFraction = fillToThumb
    ? thumbFraction
    : 1;

  return (
    <View>
      <View aria-hidden className="flex-row justify-between gap-3">
        <Text variant="row" className="shrink">{label}</Text>
        <Text variant="row" className="shrink-0 text-muted tabular-nums">{valueText}</Text>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View {...adjustableProps(adjustable)} className={twMerge('h-11 justify-center rounded-full', disabled && 'opacity-40')} onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}>
          <View className="h-5 flex-row overflow-hidden rounded-full bg-wash">
            <LinearGradient colors={colours} start={[0, 0]} end={[1, 0]} style={{ flexGrow: fillFraction, flexBasis: THUMB_SIZE / 2 }} />
            {fillToThumb && <View style={{ flexGrow: 1 - fillFraction, flexBasis: THUMB_SIZE / 2 }} />}
            <View className="absolute inset-0 rounded-full border border-wash" />
          </View>
          <View className="pointer-events-none absolute left-0" style={{ right: THUMB_SIZE }}>
            <View
              className={twMerge('rounded-full border-4 border-white bg-white shadow-thumb', isPressed && 'scale-115')}
              style={[
                { width: THUMB_SIZE, height: THUMB_SIZE, left: `${thumbFraction * 100}%` },
                thumbColour !== undefined && { backgroundColor: thumbColour },
              ]}
            />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
