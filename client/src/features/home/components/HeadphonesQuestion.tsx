import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { headphonesQuestion } from '../../../services/headphones';
import { setWearsHeadphones, useSettingsStore } from '../../../store/settingsStore';

/** Asked once, and only in a browser. Until it is answered, the ride assumes a loudspeaker. */
export function HeadphonesQuestion() {
  const answered = useSettingsStore((state) => state.wearsHeadphones !== null);
  if (answered || !headphonesQuestion.needed) return null;
  return (
    <Card>
      <View>
        <Text variant="strong">Are you wearing headphones?</Text>
        <Text variant="detail" tone="muted">
          Announcements play only through headphones, and a browser cannot tell.
        </Text>
      </View>
      <View className="flex-row gap-3">
        <Button variant="secondary" title="No" className="flex-1" onPress={() => setWearsHeadphones(false)} />
        <Button variant="secondary" title="Yes" className="flex-1" onPress={() => setWearsHeadphones(true)} />
      </View>
    </Card>
  );
}
