// Axis labels are React Native text, not Skia text, so they use the app's font and follow the system text size.
import type { ChartGeometry } from '../chart-geometry';
import type { Period, UsagePoint } from '../usage-series';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { formatInZone } from '@/lib/time';
import { useHome } from '@/stores/home-store';
import { formatNumber } from '../format';

const MAX_FONT_SCALE = 1.2;
const LABEL_BOX = { width: 56, height: 20 };
const TIME_LABELS: Record<Period, { pattern: string; firstIndex: number; indexStep: number }> = {
  today: { pattern: 'HH:mm', firstIndex: 0, indexStep: 6 },
  week: { pattern: 'ddd', firstIndex: 0, indexStep: 1 },
  month: { pattern: 'D MMM', firstIndex: 2, indexStep: 8 },
};

export function ValueAxis({ ticks }: Pick<ChartGeometry, 'ticks'>) {
  return (
    <View aria-hidden className="w-12">
      {ticks.map(({ value, y }) => (
        <View key={value} className="absolute right-1.5 justify-center" style={{ top: y - LABEL_BOX.height / 2, height: LABEL_BOX.height }}>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} className="tabular-nums">{formatNumber(value, 3)}</Text>
        </View>
      ))}
    </View>
  );
}

export function TimeAxis({ series, period, slotWidth }: { series: UsagePoint[]; period: Period; slotWidth: number }) {
  const { timeZone } = useHome();
  const { pattern, firstIndex, indexStep } = TIME_LABELS[period];
  return (
    <View aria-hidden style={{ height: LABEL_BOX.height }}>
      {series.map(({ start }, index) => index % indexStep === firstIndex && (
        <View key={start} className="absolute items-center" style={{ left: (index + 0.5) * slotWidth - LABEL_BOX.width / 2, width: LABEL_BOX.width }}>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>{formatInZone(start, timeZone, pattern)}</Text>
        </View>
      ))}
    </View>
  );
}
