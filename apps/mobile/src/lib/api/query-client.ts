import { QueryClient } from '@tanstack/react-query';

// `call` retries a read. Nothing waits for a connection, so a write is never sent later than it was asked for.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
    mutations: { retry: false, networkMode: 'always' },
  },
});
