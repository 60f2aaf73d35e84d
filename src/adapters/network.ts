import NetInfo from '@react-native-community/netinfo';

export interface Network {
  isOffline(): Promise<boolean>;
}

export function createDeviceNetwork(): Network {
  // The reachability test would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // isConnected is null while the state is unknown.
  return { isOffline: async () => (await NetInfo.fetch()).isConnected === false };
}
