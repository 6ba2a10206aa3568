import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Empty } from '../../components/States';
import { isInRide, useRide } from '../../store/rideStore';
import { RideControls } from '../ride/components/RideControls';

/** The ride outlives a broken screen, so its controls must too. */
export function Crashed({ retry }: ErrorBoundaryProps) {
  const inRide = useRide(isInRide);
  return (
    <View className="flex-1 bg-page px-4 py-12">
      <Empty icon={TriangleAlert} title="This screen stopped working" hint="Nothing was lost.">
        <Button title="Try again" onPress={retry} />
      </Empty>
      {inRide && <RideControls />}
    </View>
  );
}
