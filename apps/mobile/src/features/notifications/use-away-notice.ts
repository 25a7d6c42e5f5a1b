import { useCallback } from 'react';

/** Home calls the answer once the mode has become Away. */
export function useAwayNotice(): () => void {
  return useCallback(() => {}, []);
}
