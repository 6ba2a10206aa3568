import { useQuery } from '@tanstack/react-query';
import { refreshAccount } from '../../api/refreshAccount';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { LoadFailed, Loading } from '../../components/States';
import { useAccountStore } from '../../store/accountStore';
import { signOut } from './actions';
import { NameForm } from './components/NameForm';

/** After the first sign-in. A token can also outlive the stored account, as an iPhone's does through a reinstall. */
export function WelcomeScreen() {
  const known = useAccountStore((state) => state.account !== null);
  const { error, refetch } = useQuery({ queryKey: ['account'], queryFn: refreshAccount, enabled: !known });
  return (
    <Screen title="Welcome">
      {known ? (
        <NameForm submitTitle="Continue" />
      ) : error ? (
        <LoadFailed error={error} onRetry={refetch} />
      ) : (
        <Loading />
      )}
      <Button variant="link" title="Sign out" onPress={signOut} />
    </Screen>
  );
}
