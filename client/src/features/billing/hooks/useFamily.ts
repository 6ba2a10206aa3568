import { useMutation, useQuery } from '@tanstack/react-query';
import { callApi, queryClient } from '../../../api';

const queryKey = ['family'];

export function useFamily() {
  return {
    family: useQuery({ queryKey, queryFn: () => callApi('family', {}) }),
    invite: useMutation({ mutationFn: () => callApi('createFamilyCode', {}) }),
    async remove(userId: string) {
      queryClient.setQueryData(queryKey, await callApi('removeFamilyMember', { userId }));
    },
  };
}
