import NetInfo from '@react-native-community/netinfo';

export function watchPhoneConnection(onChange: (isConnected: boolean) => void) {
  // Without this, iOS polls an outside address to see whether the internet can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
