import { useTranslation } from 'react-i18next';
import { PickSheet } from '@/components/ui';
import { useSnapshot } from '@/stores/home-store';
import { SceneGlow } from './scene-glow';

type ScenePickerSheetProps = { open?: boolean; value?: string | null; onPick: (sceneId: string) => void; onClose: () => void };

export function ScenePickerSheet(props: ScenePickerSheetProps) {
  const { t } = useTranslation('scenes');
  const scenes = useSnapshot(snapshot => snapshot.scenes);
  const options = scenes.map(({ id, name, items }) => ({
    value: id,
    label: name,
    detail: t('lights', { count: items.length }),
    leading: <SceneGlow items={items} className="size-9 rounded-full" />,
  }));
  return <PickSheet {...props} title={t('picker.title')} options={options} emptyText={t('picker.empty')} />;
}
