import { useMutation } from '@tanstack/react-query';
import { callApi, isWorthRetrying, queryClient } from '../../../api';
import { showNotice } from '../../../store/noticeStore';
import { useRideEntry } from '../../ride/hooks/useRideEntry';

export function useAskToJoin() {
  const enter = useRideEntry();
  const asking = useMutation({
    mutationFn: ({ entering }: { rideId: string; entering: Promise<boolean> }) => entering,
    onError(error, { rideId }) {
      const retry = isWorthRetrying(error) && { action: { title: 'Try again', run: () => ask(rideId) } };
      showNotice({ tone: 'warning', title: error.message, ...retry });
      // The ride may have filled up or ended since it was listed.
      if (!retry) void queryClient.invalidateQueries({ queryKey: ['rides'] });
    },
  });

  function ask(rideId: string) {
    const entering = enter(async () => {
      const { ride, state } = await callApi('askToJoin', { rideId });
      // Approved at once means that this account already had a seat, and a rider who comes back is muted.
      return { ride, how: state === 'approved' ? 'rejoined' : 'asked' };
    });
    asking.mutate({ rideId, entering });
  }

  return { ask, askingId: asking.isPending ? asking.variables.rideId : null };
}
