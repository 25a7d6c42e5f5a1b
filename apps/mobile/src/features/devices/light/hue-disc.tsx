import { Canvas, Circle, RadialGradient, SweepGradient } from '@shopify/react-native-skia';
import { hueColour } from '@/components/art/light-colour';

const RIM = [0, 60, 120, 180, 240, 300, 0].map(hue => hueColour({ hue, sat: 100 }));
const WHITE = hueColour({ hue: 0, sat: 0 });

export default function HueDisc({ size, fullSaturationRadius }: { size: number; fullSaturationRadius: number }) {
  const radius = size / 2;
  const centre = { x: radius, y: radius };
  return (
    <Canvas style={{ width: size, height: size }}>
      <Circle c={centre} r={radius}>
        <SweepGradient c={centre} colors={RIM} />
      </Circle>
      <Circle c={centre} r={radius}>
        <RadialGradient c={centre} r={fullSaturationRadius} colors={[WHITE, `${WHITE}00`]} />
      </Circle>
    </Canvas>
  );
}
