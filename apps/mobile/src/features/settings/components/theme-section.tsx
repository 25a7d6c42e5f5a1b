import { useTranslation } from 'react-i18next';
import { Section, SegmentedControl } from '@/components/ui';
import { chooseTheme, useThemeChoice } from '@/stores/theme-store';

const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export function ThemeSection() {
  const { t } = useTranslation('settings');
  const choice = useThemeChoice();
  const options = THEME_CHOICES.map(value => ({
    value,
    label: t(`theme.${value}`),
  }));
  return (
    <Section title={t('theme.title')}>
      <SegmentedControl label={t('theme.title')} options={options} value={choice} onChange={chooseTheme} />
    </Section>
  );
}
