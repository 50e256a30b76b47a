import {act, render, screen} from '@testing-library/react-native';
import {useLayoutEffect} from 'react';
import {View} from 'react-native';
import {WarmUp} from './WarmUp';

async function renderWarmUp(Content) {
  jest.useFakeTimers();
  render(
    <View testID="screen">
      <WarmUp>
        <Content />
      </WarmUp>
    </View>,
  );
  expect(Content).not.toHaveBeenCalled();
  await act(() => jest.runAllTimersAsync());
}

it('renders its children in the background, without views or effects', async () => {
  const runEffect = jest.fn();
  const Content = jest.fn(function ContentView() {
    useLayoutEffect(() => runEffect());
    return <View />;
  });
  await renderWarmUp(Content);
  expect(Content).toHaveBeenCalled();
  expect(runEffect).not.toHaveBeenCalled();
  expect(screen.getByTestId('screen')).toBeEmptyElement();
});

it('keeps its screen when its children throw', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderWarmUp(
    jest.fn(() => {
      throw new Error('Rendering fault');
    }),
  );
  expect(logError).toHaveBeenCalled();
  expect(screen.getByTestId('screen')).toBeEmptyElement();
});
