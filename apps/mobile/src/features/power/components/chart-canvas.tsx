import type { ChartGeometry, Point } from '../chart-geometry';
import { Canvas, Circle, Group, Line, LinearGradient, Path } from '@shopify/react-native-skia';
import { useThemeColour } from '@/components/ui';
import { PLOT_INSET } from '../chart-geometry';

export type Marker = Point & { radius: number; isHollow: boolean };
type ChartCanvasProps = { width: number; height: number; geometry: ChartGeometry; markers: Marker[]; cursorX: number };

const LINE_WIDTH = 2;

export default function ChartCanvas({ width, height, geometry: { ticks, linePath, areaPath }, markers, cursorX }: ChartCanvasProps) {
  const lineColour = useThemeColour('accent-ink');
  const areaColour = useThemeColour('accent');
  const gridColour = useThemeColour('line');
  const cursorColour = useThemeColour('outline');
  const cardColour = useThemeColour('card');
  return (
    <Canvas style={{ width, height }}>
      {areaPath !== '' && (
        <Path path={areaPath} opacity={0.45}>
          <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 0, y: height * 1.1 }} colors={[areaColour, cardColour]} />
        </Path>
      )}
      {ticks.map(({ value, y }) => <Line key={value} p1={{ x: 0, y }} p2={{ x: width, y }} color={gridColour} strokeWidth={1} />)}
      <Line p1={{ x: cursorX, y: 0 }} p2={{ x: cursorX, y: height - PLOT_INSET }} color={cursorColour} strokeWidth={1} />
      {linePath !== '' && <Path path={linePath} style="stroke" color={lineColour} strokeWidth={LINE_WIDTH} strokeCap="round" strokeJoin="round" />}
      {markers.map(({ x, y, radius, isHollow }) => (
        <Group key={x}>
          <Circle cx={x} cy={y} r={radius} color={lineColour} />
          {isHollow && <Circle cx={x} cy={y} r={radius - LINE_WIDTH} color={cardColour} />}
        </Group>
      ))}
    </Canvas>
  );
}
