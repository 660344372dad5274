import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo polls a Google address. Only our own server's answer matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export default {
  onChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
