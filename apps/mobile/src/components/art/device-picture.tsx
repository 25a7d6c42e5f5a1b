import type { DeviceState, DeviceType } from '@porchlight/contract/devices';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { PAINT } from './palette';
import { useLightColour } from './use-light-colour';

type Shown = Partial<Pick<DeviceState, 'on' | 'hue' | 'sat' | 'ctKelvin' | 'motion' | 'contactOpen'>>;

const SHELL = { fill: PAINT.plastic, stroke: PAINT.edge, strokeWidth: 1.25 };
const LINE = {
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

function Bulb({ on, hue = null, sat = null, ctKelvin = null }: Shown) {
  const glow = useLightColour({ hue, sat, ctKelvin });
  return (
    <>
      {on && <Circle cx={32} cy={25} r={24.5} fill={glow} opacity={0.28} />}
      <Path d="M32 8a17 17 0 0 0-11.5 29.5c2.6 2.5 3.5 4.7 3.5 7.5h16c0-2.8.9-5 3.5-7.5A17 17 0 0 0 32 8z" fill={on ? glow : PAINT.plasticShade} stroke={PAINT.dark} strokeOpacity={0.25} strokeWidth={1.25} />
      <Path d="M21 24a11 11 0 0 1 8-9.6" {...LINE} stroke="white" strokeWidth={2.5} opacity={0.85} />
      <Path d="M32 44V33l-4-4m4 4l4-4" {...LINE} stroke={on ? 'white' : PAINT.edge} />
      <Rect x={28} y={53} width={8} height={7} rx={3} fill={PAINT.ironLight} />
      <Path d="M24 45h16v7a4 4 0 0 1-4 4h-8a4 4 0 0 1-4-4z" fill={PAINT.metal} />
      <Path d="M24 48.5h16M24 52h16" stroke={PAINT.plasticShade} strokeWidth={1.25} />
    </>
  );
}

function Outlet({ on }: Shown) {
  return (
    <>
      <Rect x={8} y={8} width={48} height={48} rx={14} {...SHELL} />
      <Circle cx={32} cy={32} r={16} fill={on ? PAINT.limeLight : PAINT.plasticShade} stroke={on ? PAINT.lime : PAINT.edge} strokeWidth={on ? 3 : 1.25} />
      <Circle cx={25.5} cy={32} r={2.75} fill={PAINT.dark} />
      <Circle cx={38.5} cy={32} r={2.75} fill={PAINT.dark} />
      <Path d="M32 18v3m0 22v3" {...LINE} stroke={PAINT.metal} />
    </>
  );
}

function MotionSensor({ motion }: Shown) {
  return (
    <>
      <Path d="M28 44h8l1 9H27z" fill={PAINT.metal} />
      <Rect x={20} y={52} width={24} height={6} rx={3} {...SHELL} />
      <Rect x={14} y={9} width={36} height={37} rx={12} {...SHELL} />
      <Circle cx={32} cy={29} r={10.5} fill={motion ? PAINT.amber : PAINT.dark} />
      <Path d="M26 27.5a6.5 6.5 0 0 1 4.5-4.5" {...LINE} stroke="white" opacity={0.8} />
      <Circle cx={32} cy={14} r={1.4} fill={PAINT.metal} />
      {motion && <Path d="M9 20a19 19 0 0 0 0 16M4 16a28 28 0 0 0 0 24M55 20a19 19 0 0 1 0 16M60 16a28 28 0 0 1 0 24" {...LINE} stroke={PAINT.amber} />}
    </>
  );
}

function Door({ contactOpen }: Shown) {
  return (
    <>
      <Rect x={13} y={5} width={38} height={53} rx={5} {...SHELL} fill={PAINT.plasticShade} />
      <Rect x={17.5} y={9.5} width={29} height={48.5} rx={2} {...SHELL} fill={contactOpen ? PAINT.amber : PAINT.plastic} />
      {contactOpen && <Path d="M17.5 9.5L35 14v48l-17.5-4z" {...SHELL} strokeLinejoin="round" />}
      {!contactOpen && <Rect x={22} y={15} width={14} height={15} rx={2} fill={PAINT.plasticShade} />}
      <Circle cx={contactOpen ? 30.5 : 41} cy={38} r={2} fill={PAINT.dark} />
      <Rect x={44} y={13} width={9} height={15} rx={3.5} fill={PAINT.dark} />
      <Circle cx={48.5} cy={18} r={1.75} fill={contactOpen ? PAINT.amber : PAINT.lime} />
    </>
  );
}

function Remote() {
  return (
    <G transform="rotate(12 32 32)">
      <Rect x={19} y={5} width={26} height={54} rx={10} {...SHELL} />
      <Circle cx={32} cy={18} r={7} fill={PAINT.lime} />
      <Path d="M32 15v6" {...LINE} stroke={PAINT.dark} />
      <Rect x={25} y={29} width={14} height={24} rx={7} fill={PAINT.plasticShade} />
      <Path d="M29 36h6m-3-3v6m-3 7.5h6" {...LINE} stroke={PAINT.dark} strokeWidth={1.5} />
    </G>
  );
}

const PICTURES = {
  light: Bulb,
  outlet: Outlet,
  motion: MotionSensor,
  contact: Door,
  remote: Remote,
};

export function DevicePicture({ type, state, size = 52 }: { type: DeviceType; state?: Shown; size?: number }) {
  const Picture = PICTURES[type];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64"><Picture {...state} /></Svg>
    </View>
  );
}
