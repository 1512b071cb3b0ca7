import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from '@/services/api/serverUrl';

/** Reports each time the phone loses its network, regains it or moves to another. */
export function watchNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  // The socket tells whether the server is there. NetInfo's own probe would ask a third party.
  NetInfo.configure({ reachabilityUrl: `${serverUrl()}/health`, reachabilityShouldRun: () => false });

  let previous: string | undefined;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    const current = isConnected === false ? 'none' : type;
    const changed = previous === undefined ? current === 'none' : current !== previous;
    previous = current;
    if (changed) onChange(current !== 'none');
  });
}
