import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services/Device';

export function createNetwork(): Network {
  // Left alone, NetInfo tests an iPhone's connection by calling a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch: listener =>
      // An unknown state counts as online, so that the request gets its try.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
