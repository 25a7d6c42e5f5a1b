import type { Route, RouteInput, RouteReply } from '@porchlight/contract/route';
import type { UseMutationResult, UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import type { ApiError } from './api-error';
import { useMutation, useQuery } from '@tanstack/react-query';
import { toast } from '@/components/ui';
import { refreshHome } from '@/lib/sync';
import { call } from './call';
import { queryClient } from './query-client';

const callWith = call as <R extends Route>(route: R, input?: RouteInput<R> | void) => Promise<RouteReply<R>>;

export function readKey<R extends Route>(route: R, input?: RouteInput<R>): unknown[] {
  return input
    ? [route.url, input]
    : [route.url];
}

type ReadOptions<R extends Route> = Omit<UseQueryOptions<RouteReply<R>, ApiError>, 'queryKey' | 'queryFn'>;

export function useRead<R extends Route>(route: R, input?: RouteInput<R>, options?: ReadOptions<R>): UseQueryResult<RouteReply<R>, ApiError> {
  return useQuery({
    ...options,
    queryKey: readKey(route, input),
    queryFn: () => callWith(route, input),
  });
}

type WriteInput<R extends Route> = keyof RouteInput<R> extends never ? void : RouteInput<R>;

type WriteOptions<R extends Route> = {
  onSuccess?: (reply: RouteReply<R>, input: WriteInput<R>) => unknown;
  /** The reads that this write makes stale. */
  invalidates?: Route[];
  /** Succeed only once the snapshot shows the change. */
  refreshesHome?: boolean;
  /** The screen shows a failure itself, so no toast does. */
  inlineError?: boolean;
};

export function useWrite<R extends Route>(route: R, options: WriteOptions<R> = {}): UseMutationResult<RouteReply<R>, ApiError, WriteInput<R>> {
  const { onSuccess, invalidates = [], refreshesHome, inlineError } = options;
  return useMutation({
    async mutationFn(input: WriteInput<R>) {
      const reply = await callWith(route, input as RouteInput<R>);
      await Promise.all([
        refreshesHome && refreshHome(),
        ...invalidates.map(read => queryClient.invalidateQueries({
          queryKey: readKey(read),
        })),
      ]);
      return reply;
    },
    onSuccess: (reply, input) => onSuccess?.(reply, input),
    onError(error: ApiError) {
      if (!inlineError)
        toast.error(error.message);
    },
  });
}
