import type { AlertOptions } from '@porchlight/contract/alerts';
import type { IconName, Tone } from '@/components/ui';
import { alertRoutes } from '@porchlight/contract/alerts';
import { SwitchRow } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { useCanSave } from '@/stores/connection-store';

type OptionSwitchProps = { settings: AlertOptions; option: keyof AlertOptions; label: string; detail: string; icon: IconName; tone: Tone };

export function OptionSwitch({ settings, option, ...rowProps }: OptionSwitchProps) {
  const canSave = useCanSave();
  const mutation = useWrite(alertRoutes.changeSettings, {
    invalidates: [alertRoutes.readSettings],
  });
  const pendingValue = mutation.isPending ? mutation.variables.body[option] : undefined;
  return (
    <SwitchRow
      {...rowProps}
      value={pendingValue ?? settings[option]}
      disabled={!canSave}
      onChange={value => mutation.mutate({
        body: { [option]: value },
      })}
    />
  );
}
