import {renderHook} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {useBackKey} from './useBackKey';

it("consumes Android's Back key only while onPress is defined", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  const pressBackKey = () => [...listeners].some(listener => listener());

  const onPress = jest.fn();
  const {rerender} = renderHook(useBackKey, {initialProps: onPress});
  expect(pressBackKey()).toBe(true);
  rerender(undefined);
  expect(pressBackKey()).toBe(false);
  expect(onPress).toHaveBeenCalledTimes(1);
});
