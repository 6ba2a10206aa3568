import { familyCodeSchema } from '@gcv/protocol';
import { callApi } from '../../api';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFieldForm } from '../../hooks/useFieldForm';
import { setAccount } from '../../store/accountStore';

export function FamilyCodeScreen() {
  const form = useFieldForm(familyCodeSchema.shape.code, (code) => callApi('joinFamily', { code }).then(setAccount));
  return (
    <Screen title="Join a family plan" exit="back">
      <Text tone="muted">Whoever pays for the plan can make you a code in Settings, under Family.</Text>
      <Field label="Family code" autoFocus autoCapitalize="characters" autoCorrect={false} {...form.field} />
      <Button title="Join family" {...form.button} />
    </Screen>
  );
}
