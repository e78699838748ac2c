import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './serverUrl';

// Left alone, NetInfo on iOS probes an address of Google's.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityMethod: 'GET' });

/** Returns the function that stops listening. */
export function onReconnect(listener: () => void): () => void {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const offline = isConnected === false || isInternetReachable === false;
    if (wasOffline && !offline) listener();
    wasOffline = offline;
  });
}
