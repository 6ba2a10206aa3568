import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

// With no end to what it caches, the client leaves no timer to keep Jest waiting.
const defaultOptions = { queries: { gcTime: Infinity, retry: false }, mutations: { gcTime: Infinity } };

export const renderPart = (part: ReactElement) =>
  render(<QueryClientProvider client={new QueryClient({ defaultOptions })}>{part}</QueryClientProvider>);
