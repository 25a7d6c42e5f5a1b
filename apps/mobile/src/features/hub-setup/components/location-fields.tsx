import type { ComponentProps, ReactNode } from 'react';
import type { Coordinates } from '../get-coordinates';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Button, ErrorText, FormTextField, useIsNarrow } from '@/components/ui';
import { getCoordinates } from '../get-coordinates';

// The numeric keyboards of iOS have no minus sign.
const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios'
  ? 'numbers-and-punctuation'
  : 'numeric';

export function LocateButton({ onFound }: { onFound: (coordinates: Coordinates) => void }) {
  const { t } = useTranslation('hubSetup');
  const lookup = useMutation({
    mutationFn: getCoordinates,
    onSuccess: ({ coordinates }) => coordinates && onFound(coordinates),
  });
  const errorKey = lookup.isError ? 'locationFailed' : lookup.data?.errorKey;
  return (
    <View className="gap-1.5">
      <Button variant="secondary" icon="crosshairs-gps" label={t('locate')} loading={lookup.isPending} onPress={() => lookup.mutate()} />
      <ErrorText message={errorKey && t(errorKey)} />
    </View>
  );
}

/** Lays out two `DegreesField`s side by side, or stacked if their labels would not fit. */
export function DegreesFieldPair({ children }: { children: ReactNode }) {
  const isNarrow = useIsNarrow();
  return <View className={twMerge('gap-3', !isNarrow && 'flex-row')}>{children}</View>;
}

export function DegreesField(props: ComponentProps<typeof FormTextField>) {
  const isNarrow = useIsNarrow();
  return <FormTextField className={twMerge(!isNarrow && 'flex-1')} keyboardType={SIGNED_DECIMAL_KEYBOARD} autoCorrect={false} {...props} />;
}
