import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { PAINT } from './palette';

const SOFA = 'M52 70v-6a7 7 0 0 1 7-7h17a5 5 0 0 1 4 2a5 5 0 0 1 4-2h17a7 7 0 0 1 7 7v6a5 5 0 0 1 7 5v9a4 4 0 0 1-4 4h-3l1 8h-2l-3-8H56l-3 8h-2l1-8h-3a4 4 0 0 1-4-4v-9a5 5 0 0 1 7-5z';
const LAMP_STAND = 'M27.2 44h1.6v50H35v2H21v-2h6.2z';
const LAMP_SHADE = 'M23 27h10a2 2 0 0 1 2 1.5L38.5 44h-21L21 28.5A2 2 0 0 1 23 27z';
const PLANT = 'M126 83h14l-2 13h-10zM133 83c-5-8-4-18 0-25c4 7 5 17 0 25zM131 83c-7-3-10-9-10-16c6 3 9 9 10 16zM135 83c1-7 4-12 10-15c0 7-3 12-10 15z';

/** A floor lamp, a sofa and a plant, aligned to the parent's bottom edge. */
export function RoomSilhouette({ isLit }: { isLit: boolean }) {
  return (
    <View className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 160 96" preserveAspectRatio="xMidYMax meet">
        <G fill={PAINT.night} fillOpacity={0.55}>
          <Path d={SOFA} />
          <Path d={LAMP_STAND} />
          <Path d={PLANT} />
        </G>
        <Path d={LAMP_SHADE} fill={PAINT.plastic} fillOpacity={isLit ? 0.92 : 0.2} />
      </Svg>
    </View>
  );
}
