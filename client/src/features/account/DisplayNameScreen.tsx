import { Screen } from '../../components/Screen';
import { goBack } from '../../utils/navigation';
import { NameForm } from './components/NameForm';

export function DisplayNameScreen() {
  return (
    <Screen title="Your name" exit="back">
      <NameForm submitTitle="Save" onSaved={goBack} />
    </Screen>
  );
}
