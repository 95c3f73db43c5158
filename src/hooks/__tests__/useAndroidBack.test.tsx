import { router, Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useScreenBack } from '../useAndroidBack';

const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

test("a screen takes Android's Back only while no other covers it", () => {
  const onBack = jest.fn();
  function Selecting() {
    useScreenBack(true, onBack);
    return null;
  }
  const app = renderRouter({
    _layout: () => <Stack />,
    index: () => null,
    selecting: Selecting,
    song: () => null,
  });
  const isAndroid = Platform.OS === 'android';
  // Opened after launch, so that its handler is asked before the navigator's.
  act(() => router.push('/selecting'));
  act(() => router.push('/song'));

  pressBack();
  expect(onBack).not.toHaveBeenCalled();
  expect(app.getPathname()).toBe(isAndroid ? '/selecting' : '/song');

  pressBack();
  expect(onBack).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
