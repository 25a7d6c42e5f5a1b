import type { ReactNode } from 'react';
import type { IconName } from './icon';
import type { Tone } from './use-theme-colour';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import { ChoiceRow, RowGroup } from './row';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField } from './text-field';

const LONGEST_WITHOUT_SEARCH = 10;

export type PickOption<Value> = { value: Value; label: string; detail?: string; keywords?: string; icon?: IconName; tone?: Tone; leading?: ReactNode };

type PickProps<Value> = { open?: boolean; title: string; options: readonly PickOption<Value>[]; emptyText?: string; onClose: () => void };
type ListProps<Value> = { options: readonly PickOption<Value>[]; renderRow: (option: PickOption<Value>) => React.JSX.Element };

function fold(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036F]/g, '').replace(/[_/]/g, ' ').toLowerCase();
}

function SearchableList<Value>({ options, renderRow }: ListProps<Value>) {
  const { t } = useTranslation('common');
  const [query, setQuery] = useState('');
  const words = fold(query).split(/\s+/);
  const found = options.filter(({ label, detail, keywords }) => {
    const text = fold([label, detail, keywords].join(' '));
    return words.every(word => text.includes(word));
  });
  return (
    <>
      <TextField hideLabel label={t('search')} placeholder={t('search')} icon="magnify" autoCapitalize="none" autoCorrect={false} enterKeyHint="search" value={query} onChangeText={setQuery} />
      <View className="-mx-4 flex-1">
        <FlashList
          data={found}
          keyExtractor={option => String(option.value)}
          renderItem={({ item }) => renderRow(item)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={<Text variant="secondary" className="p-6 text-center">{t('noMatches')}</Text>}
        />
      </View>
    </>
  );
}

type OptionsSheetProps<Value> = PickProps<Value> & { chosen: readonly Value[]; multiple?: boolean; footer?: ReactNode; onPress: (value: Value) => void };

function OptionsSheet<Value>({ options, chosen, multiple, emptyText, onPress, ...sheet }: OptionsSheetProps<Value>) {
  function renderRow({ value, keywords: _keywords, ...label }: PickOption<Value>) {
    return <ChoiceRow key={String(value)} {...label} multiple={multiple} selected={chosen.includes(value)} onPress={() => onPress(value)} />;
  }

  const long = options.length > LONGEST_WITHOUT_SEARCH;
  return (
    <Sheet fill={long} {...sheet}>
      {long && <SearchableList options={options} renderRow={renderRow} />}
      {!long && options.length > 0 && <RowGroup>{options.map(renderRow)}</RowGroup>}
      {options.length === 0 && <Text variant="secondary" className="p-6 text-center">{emptyText}</Text>}
    </Sheet>
  );
}

/** Picks one option, and closes. */
export function PickSheet<Value>({ value, onPick, ...props }: PickProps<Value> & { value?: NoInfer<Value> | null; footer?: ReactNode; onPick: (value: Value) => void }) {
  function pick(picked: Value) {
    props.onClose();
    onPick(picked);
  }
  return <OptionsSheet {...props} chosen={props.options.map(option => option.value).filter(other => other === value)} onPress={pick} />;
}

type MultiPickProps<Value> = PickProps<Value> & { values: readonly Value[]; onDone: (values: Value[]) => void };

function MultiPickDraft<Value>({ values, onDone, ...props }: MultiPickProps<Value>) {
  const { t } = useTranslation('common');
  const [chosen, setChosen] = useState(() => [...values]);

  function toggle(value: Value) {
    setChosen(before => before.includes(value)
      ? before.filter(other => other !== value)
      : [...before, value]);
  }

  function finish() {
    props.onClose();
    onDone(chosen);
  }

  return <OptionsSheet {...props} multiple chosen={chosen} onPress={toggle} footer={<Button label={t('done')} onPress={finish} />} />;
}

/** Ticks any number of options, which count once Done is pressed. */
export function MultiPickSheet<Value>({ open = true, ...props }: MultiPickProps<Value>) {
  return open && <MultiPickDraft {...props} />;
}
