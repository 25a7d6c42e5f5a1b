import { memberRoutes } from '@porchlight/contract/members';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRead } from '@/lib/api/hooks';
import { useHomeCache, useSnapshot } from '@/stores/home-store';
import { useDeferredInvitation } from '../deferred-invitation-store';

function SignedInRedirect() {
  const navigation = useNavigation();
  const hasHome = useSnapshot(snapshot => snapshot.home !== null);
  const { data } = useRead(memberRoutes.countInvitations, undefined, { enabled: !hasHome });
  const precedesHubSetup = !hasHome && data !== undefined && data.pendingCount > 0;

  useEffect(() => {
    const { params } = useDeferredInvitation.getState();
    useDeferredInvitation.setState({ params: null });
    if (params || precedesHubSetup) {
      navigation.navigate('Invitation', {
        ...params,
        ...precedesHubSetup && { precedesHubSetup },
      }, { merge: true, pop: true });
    }
  }, [navigation, precedesHubSetup]);

  return null;
}

/** Opens the Invitation screen for a user who followed an invitation link before signing in, or who is invited and has no home. */
export function InvitationRedirect() {
  const isSnapshotLoaded = useHomeCache(cache => cache.currentAt !== null);
  return isSnapshotLoaded && <SignedInRedirect />;
}
