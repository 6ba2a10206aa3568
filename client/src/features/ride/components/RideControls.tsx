import { View } from 'react-native';
import { LeaveButton } from './LeaveButton';
import { MuteButton } from './MuteButton';

export function RideControls() {
  return (
    <View className="flex-row gap-2">
      <LeaveButton />
      <MuteButton />
    </View>
  );
}
