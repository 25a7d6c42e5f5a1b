import type { Adjustable } from './adjustable';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { twMerge } from 'tailwind-merge';
import { adjustableProps, clamp } from './adjustable';
import { Text } from './text';

const THUMB = 32;
const TRACK = { height: 20, borderRadius: 10 };

type SliderProps = Adjustable & { colours: readonly [string, string, ...string[]]; thumbColour?: string };

/** Holds no value of its own: the thumb is wherever `value` says, so a rollback moves it too. */
export function Slider({ colours, thumbColour, ...adjustable }: SliderProps) {
  const { label, value, valueText, min, max, step = 1, disabled, onChange } = adjustable;
  const [width, setWidth] = useState(0);

  function follow({ x }: { x: number }) {
    const share = (x - THUMB / 2) / (width - THUMB);
    const next = clamp(Math.round((min + share * (max - min)) / step) * step, adjustable);
    onChange(next);
  }

  const drag = usePanGesture({
    enabled: !disabled,
    runOnJS: true,
    onActivate: follow,
    activeOffsetX: [-4, 4],
    failOffsetY: [-14, 14],
    onUpdate: follow,
  });
  const tap = useTapGesture({
    enabled: !disabled,
    runOnJS: true,
    onActivate: follow,
    maxDistance: 10,
  });
  const gesture = useCompetingGestures(drag, tap);
  const position = (clamp(value, adjustable) - min) / (max - min || 1);

  return (
    <View>
      <View aria-hidden className="flex-row justify-between gap-3">
        <Text variant="row" className="shrink">{label}</Text>
        <Text variant="row" className="text-muted tabular-nums">{valueText}</Text>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View {...adjustableProps(adjustable)} className={twMerge('h-11 justify-center rounded-full', disabled && 'opacity-40')} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          <LinearGradient colors={colours} start={[0, 0]} end={[1, 0]} style={TRACK}>
            <View className="flex-1 rounded-full border border-wash" />
          </LinearGradient>
          <View className="pointer-events-none absolute left-0" style={{ right: THUMB }}>
            <View
              className="rounded-full border-4 border-white bg-white shadow-thumb"
              style={[
                { width: THUMB, height: THUMB, left: `${position * 100}%` },
                thumbColour !== undefined && { backgroundColor: thumbColour },
              ]}
            />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
