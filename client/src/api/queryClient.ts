import { QueryClient } from '@tanstack/react-query';

// A rider is told of a failure at once and offered a retry, rather than left watching silent retries or a paused call.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});
