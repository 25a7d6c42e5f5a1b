import type { ChartGeometry } from '../chart-geometry';
import type { Period, UsagePoint } from '../usage-series';
import type { Marker } from './chart-canvas';
import { MINUTE } from '@porchlight/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { twMerge } from 'tailwind-merge';
import { useIsTwoPane } from '@/components/layout';
import { lazySkia } from '@/components/skia/lazy-skia';
import { adjustableProps, clamp, Text, useIsNarrow } from '@/components/ui';
import { formatInZone, useServerNow } from '@/lib/time';
import { useHome } from '@/stores/home-store';
import { buildChartGeometry } from '../chart-geometry';
import { formatKwh } from '../format';
import { TimeAxis, ValueAxis } from './chart-axes';

const ChartCanvas = lazySkia(() => import('./chart-canvas'));

const PLOT_HEIGHTS = { onePane: 168, twoPane: 280 };
/** Keeps the plot and its selected value on screen together on a phone in landscape. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.45;

/** Marks the selected point, incomplete points, and isolated points, which have no line. */
function buildMarkers({ points }: ChartGeometry, incompleteFlags: boolean[], selectedIndex: number): Marker[] {
  return points.flatMap((point, index) => {
    const isSelected = index === selectedIndex;
    const isHollow = incompleteFlags[index] ?? false;
    const isIsolated = !points[index - 1] && !points[index + 1];
    return point && (isSelected || isHollow || isIsolated)
      ? {
          ...point,
          isHollow,
          radius: isSelected ? 5 : 4,
        }
      : [];
  });
}

export function UsageChart({ series, period }: { series: UsagePoint[]; period: Period }) {
  const { t } = useTranslation('power');
  const { timeZone } = useHome();
  const now = useServerNow(MINUTE);
  const preferredHeight = PLOT_HEIGHTS[useIsTwoPane()
    ? 'twoPane'
    : 'onePane'];
  const height = Math.min(preferredHeight, useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION);
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number>();

  const geometry = buildChartGeometry(series.map(point => point.kwh), width, height);
  const indexRange = { min: 0, max: series.length - 1 };
  const selectedIndex = clamp(touchedIndex ?? series.findLastIndex(point => point.kwh !== null), indexRange);
  const selected = series[selectedIndex];
  const hasEnded = (point: UsagePoint) => Date.parse(point.end) <= now;
  const markers = buildMarkers(geometry, series.map(point => point.missingHourCount > 0 || !hasEnded(point)), selectedIndex);
  const hasMissingHours = series.some(point => point.missingHourCount > 0 && hasEnded(point));

  function selectAt({ x }: { x: number }) {
    setTouchedIndex(Math.floor(x / geometry.slotWidth));
  }
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-14, 14],
    onActivate: selectAt,
    onUpdate: selectAt,
  });
  const tap = useTapGesture({ runOnJS: true, maxDistance: 10, onActivate: selectAt });
  const isNarrow = useIsNarrow();
  const gesture = useCompetingGestures(pan, tap);

  function describeInterval({ start, end, kwh, missingHourCount }: UsagePoint): string {
    const interval = period === 'today'
      ? `${formatInZone(start, timeZone, 'HH:mm')}–${formatInZone(end, timeZone, 'HH:mm')}`
      : formatInZone(start, timeZone, 'ddd D MMM');
    if (kwh === null)
      return interval;
    if (Date.parse(end) > now)
      return t('chart.running', { interval });
    return missingHourCount > 0
      ? t('chart.incomplete', { interval, count: missingHourCount })
      : interval;
  }

  if (!selected)
    return null;
  const intervalText = describeInterval(selected);
  const title = t(period === 'today'
    ? 'chart.hourly'
    : 'chart.daily');
  const valueText = formatKwh(selected.kwh);
  const accessibilityProps = adjustableProps({
    ...indexRange,
    label: title,
    value: selectedIndex,
    valueText: `${intervalText}: ${valueText}`,
    largeStep: 1,
    onChange: setTouchedIndex,
  });

  return (
    <View className="gap-2 border-t border-line pt-3 pr-4 pb-3">
      <View aria-hidden className={twMerge('pl-4', !isNarrow && 'flex-row items-end gap-3')}>
        <View className="shrink grow">
          <Text variant="row">{title}</Text>
          <Text variant="secondary">{intervalText}</Text>
        </View>
        <Text variant="row" className="font-semibold tabular-nums">{valueText}</Text>
      </View>
      <View className="flex-row pl-1">
        <ValueAxis ticks={geometry.ticks} />
        <View className="flex-1">
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View {...accessibilityProps} style={{ height }} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
              <View className="pointer-events-none absolute inset-0">
                {width > 0 && <ChartCanvas width={width} height={height} geometry={geometry} markers={markers} cursorX={(selectedIndex + 0.5) * geometry.slotWidth} />}
              </View>
            </View>
          </GestureDetector>
          <TimeAxis series={series} period={period} slotWidth={geometry.slotWidth} />
        </View>
      </View>
      {hasMissingHours && <Text variant="caption" className="pl-4">{t('chart.missingHours')}</Text>}
    </View>
  );
}
