import { View } from 'react-native';
import { Skeleton, Text } from '@/components/ui';
import { useUser } from '@/stores/session-store';
import { Avatar } from './avatar';

export function ProfileSummary() {
  const user = useUser();
  if (!user)
    return <Skeleton className="size-22 self-center rounded-full" />;
  return (
    <View className="items-center">
      <Avatar size="large" name={user.displayName} />
      <Text variant="headline" className="max-w-full pt-3 text-center">{user.displayName}</Text>
      <Text variant="secondary" className="max-w-full text-center">{user.email}</Text>
    </View>
  );
}
