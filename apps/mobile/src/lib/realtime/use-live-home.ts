import { SECOND } from '@porchlight/contract/limits';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshHome } from '@/lib/sync';
import { serverNow } from '@/lib/time';
import { useReach } from '@/stores/connection-store';
import { useSnapshot } from '@/stores/home-store';
import { useSession } from '@/stores/session-store';
import { saveNow } from '@/stores/storage';
import { connect } from './connect';

function usePhoneNetwork(): void {
  useEffect(() => {
    // Not `isInternetReachable`: a server on the home network works without the internet.
    const note = ({ isConnected }: { isConnected?: boolean }) => useReach.setState({ phoneOnline: isConnected !== false });
    const ask = () => void getNetworkStateAsync().then(note);
    ask();
    const network = addNetworkStateListener(note);
    // A suspended app is told of no change.
    const app = AppState.addEventListener('change', state => state === 'active' && ask());
    return () => {
      network.remove();
      app.remove();
    };
  }, []);
}

function useSocket(): void {
  const token = useSession(session => session.token);
  const homeId = useSession(session => session.homeId);
  useEffect(() => {
    if (token === null)
      return;
    const connection = connect({ token, homeId });
    let suspended = false;
    const app = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        suspended = true;
        saveNow();
      }
      // A socket that has been suspended may look open and be dead.
      if (state === 'active' && suspended) {
        suspended = false;
        connection.reconnect();
      }
    });
    const stop = useReach.subscribe((reach, before) => reach.phoneOnline && !before.phoneOnline && connection.reconnect());
    return () => {
      stop();
      app.remove();
      connection.close();
    };
  }, [token, homeId]);
}

/** The snapshot's `today` runs out at the home's midnight. */
function useNewDay(): void {
  const end = useSnapshot(snapshot => snapshot.today?.end);
  useEffect(() => {
    const left = end === undefined
      ? 0
      : Date.parse(end) - serverNow();
    if (left <= 0)
      return;
    const timer = setTimeout(() => void refreshHome(), left + SECOND);
    return () => clearTimeout(timer);
  }, [end]);
}

export function useLiveHome(): void {
  usePhoneNetwork();
  useSocket();
  useNewDay();
}
