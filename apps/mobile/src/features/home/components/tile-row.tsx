import { View } from 'react-native';
import { GRID_GAP, useColumns } from '@/components/layout';
import { DeviceTile } from './device-tile';

export function TileRow({ deviceIds }: { deviceIds: string[] }) {
  const columns = Array.from({
    length: useColumns(),
  }, (_, column) => column);
  return (
    <View className="flex-row" style={{ gap: GRID_GAP, paddingBottom: GRID_GAP }}>
      {columns.map(column => <View key={column} className="flex-1">{deviceIds[column] !== undefined && <DeviceTile deviceId={deviceIds[column]} />}</View>)}
    </View>
  );
}
