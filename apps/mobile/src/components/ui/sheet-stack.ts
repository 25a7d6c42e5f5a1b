import { useEffect } from 'react';
import { create } from 'zustand';

/** The open sheets, lowest first. Only the last is there for a screen reader. */
export const useSheetStack = create<{ ids: string[] }>(() => ({ ids: [] }));

export function useJoinSheetStack(id: string) {
  useEffect(() => {
    useSheetStack.setState(({ ids }) => ({
      ids: [...ids, id],
    }));
    return () => useSheetStack.setState(({ ids }) => ({
      ids: ids.filter(other => other !== id),
    }));
  }, [id]);
}
