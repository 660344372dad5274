import { View } from 'react-native';

const FakeCamera = (props) => <View testID="camera" {...props} />;

export const createFakeScanner = () => {
  const scanner = {
    getPermission: async () => scanner.permission,
    requestPermission: async () => {
      if (scanner.permission.canAskAgain) scanner.permission = scanner.answerToPrompt;
      return scanner.permission;
    },
    Camera: FakeCamera,

    permission: { granted: false, canAskAgain: true },
    answerToPrompt: { granted: true, canAskAgain: true },
  };
  return scanner;
};
