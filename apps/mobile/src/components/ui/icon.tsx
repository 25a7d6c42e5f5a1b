import type { ColourToken, Tone } from './use-theme-colour';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { TONES, useThemeColour } from './use-theme-colour';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; colour?: ColourToken };

export function Icon({ name, size = 22, colour = 'ink' }: IconProps) {
  const value = useThemeColour(colour);
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={value} />;
}

type IconDiscProps = { icon: IconName; tone?: Tone; size?: number };

export function IconDisc({ icon, tone = 'accent', size = 36 }: IconDiscProps) {
  return (
    <View className={`items-center justify-center rounded-full ${TONES[tone].ground}`} style={{ width: size, height: size }}>
      <Icon name={icon} size={Math.round(size * 0.54)} colour={TONES[tone].ink} />
    </View>
  );
}
