import { act, fireEvent, screen } from '@testing-library/react-native';

/** The camera reports a code once. */
export const showToCamera = async (code) => {
  const camera = await screen.findByTestId('camera');
  await act(async () => fireEvent(camera, 'code', code));
};
