import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import { logError } from "../../utils";

/** Reads the system's own state. It makes no request. */
export const watchOnline = (onChange: (online: boolean) => void): (() => void) => {
  const tell = ({ isConnected, isInternetReachable }: NetworkState): void =>
    onChange(isConnected !== false && isInternetReachable !== false);
  getNetworkStateAsync().then(tell, logError("reading the network state"));
  const subscription = addNetworkStateListener(tell);
  return () => subscription.remove();
};
