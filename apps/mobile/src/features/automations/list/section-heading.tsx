import type { AutomationType } from '../automation-types';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Row, RowGroup, Section } from '@/components/ui';
import { useCanAdd } from './use-can-add';

const EDITOR_SCREENS = { timer: 'TimerEditor', rule: 'RuleEditor' } as const;

/** The heading of an empty section includes a row that opens its editor. */
export function SectionHeading({ type, count }: { type: AutomationType; count: number }) {
  const { t } = useTranslation('automations');
  const navigation = useNavigation();
  const canAdd = useCanAdd();
  return (
    <View className={type === 'rule'
      ? 'pt-3'
      : undefined}
    >
      <Section title={t(`${type}.listTitle`)} action={count > 0 && <Badge tone="accent" label={String(count)} />}>
        {count === 0 && (
          <RowGroup>
            <Row icon="plus" label={t(`${type}.new`)} detail={t(`${type}.summary`)} disabled={!canAdd} onPress={() => navigation.navigate(EDITOR_SCREENS[type])} />
          </RowGroup>
        )}
      </Section>
    </View>
  );
}
