import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text, Touchable, useIsNarrow } from '@/components/ui';
import { WEEKDAY_ORDER } from '../automation-types';

export function WeekdayPicker({ days, onChange }: { days: number[]; onChange: (days: number[]) => void }) {
  const { t } = useTranslation('automations');
  const isNarrow = useIsNarrow();
  return (
    <View role="group" aria-label={t('editor.repeat')} className="flex-row flex-wrap justify-evenly gap-y-2">
      {WEEKDAY_ORDER.map((day) => {
        const isSelected = days.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={t(`weekday.full.${day}`)}
            aria-checked={isSelected}
            haptic="select"
            className={twMerge('min-h-11 min-w-11 items-center justify-center rounded-full bg-wash px-1', isNarrow && 'min-w-[22%]', isSelected && 'bg-accent')}
            onPress={() => onChange(isSelected
              ? days.filter(selectedDay => selectedDay !== day)
              : [...days, day].sort())}
          >
            <Text variant="caption" className={twMerge('text-ink', isSelected && 'font-bold text-on-accent')}>{t(`weekday.short.${day}`)}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}
