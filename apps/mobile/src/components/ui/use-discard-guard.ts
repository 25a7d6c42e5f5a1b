import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from './confirm';

/** Asks before a screen with unsaved changes is left. Returns the way back that does not ask, for after a save. */
export function useDiscardGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const settledRef = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (settledRef.current || await confirmDiscard())
      navigation.dispatch(data.action);
  });

  return () => {
    settledRef.current = true;
    navigation.goBack();
  };
}
