import { create } from 'zustand';

/** The route params of an invitation that was opened while signed out. They are kept in memory until sign-in. */
export const useDeferredInvitation = create<{ params: { code?: string } | null }>(() => ({ params: null }));
