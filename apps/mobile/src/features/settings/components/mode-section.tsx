import { modeSchema } from '@porchlight/contract/values';
import { useTranslation } from 'react-i18next';
import { Section, SegmentedControl } from '@/components/ui';
import { useCanSave } from '@/stores/connection-store';
import { useHomeMode } from '../use-home-mode';

export function ModeSection() {
  const { t } = useTranslation('settings');
  const canSave = useCanSave();
  const { mode, isPending, setMode } = useHomeMode();
  const options = modeSchema.options.map(value => ({
    value,
    label: t(`mode.${value}`),
  }));
  return (
    <Section title={t('mode.title')} footnote={t('mode.hint')}>
      <SegmentedControl label={t('mode.title')} options={options} value={mode} disabled={!canSave || isPending} onChange={setMode} />
    </Section>
  );
}
