import { RIDE, rideNameSchema } from '@gcv/protocol';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Field } from '../../components/Field';
import { SwitchRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFieldForm } from '../../hooks/useFieldForm';
import { useCreateRide } from './hooks/useCreateRide';

export function CreateRideScreen() {
  const [visible, setVisible] = useState(true);
  const create = useCreateRide();
  const form = useFieldForm(rideNameSchema, (name) => create(name, visible));
  return (
    <Screen title="New ride" exit="close" footer={<Button title="Create ride" {...form.button} />}>
      <Field label="Ride name" placeholder="Sunday Loop" autoFocus autoCapitalize="words" {...form.field} />
      <Section title="Who can find it">
        <SwitchRow
          title="Visible nearby"
          hint={visible ? `Uses your location to list it within ${RIDE.nearbyRadiusM / 1000} km` : 'Found by name only'}
          value={visible}
          onChange={setVisible}
        />
      </Section>
      <Text variant="detail" tone="muted" className="px-4">
        You approve everyone who joins. Your microphone is live from the start, until you mute or leave.
      </Text>
    </Screen>
  );
}
