import NetInfo from '@react-native-community/netinfo';

// Left on, the library asks a Google server every minute whether the internet works.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // While the system does not know yet, a sync is worth trying.
  subscribe: listener =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected ?? true),
    ),
};
