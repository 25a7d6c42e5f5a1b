import type { ComponentProps } from 'react';
import type { Coordinates } from '../get-coordinates';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button, ErrorText, FormTextField } from '@/components/ui';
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

export function DegreesField(props: ComponentProps<typeof FormTextField>) {
  return <FormTextField className="flex-1" keyboardType={SIGNED_DECIMAL_KEYBOARD} autoCorrect={false} {...props} />;
}
