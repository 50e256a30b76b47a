import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {Deferred} from '../components/common/Deferred';
import {layout} from '../styles/layout';
import {ScreenErrorBoundary} from './ScreenErrorBoundary';

/** Wraps every screen of the stack and of the tabs. */
export function ScreenLayout({
  navigatorType,
  children,
}: PropsWithChildren<{navigatorType: 'stack' | 'tab'}>) {
  const isFocused = useIsFocused();
  return (
    <View
      collapsable={false}
      style={[layout.fill, !isFocused && coveredStyles[navigatorType]]}>
      <ScreenErrorBoundary>
        {/* A covered screen neither delays the open one nor makes its first tap wait. */}
        <Deferred isUrgent={isFocused}>{children}</Deferred>
      </ScreenErrorBoundary>
    </View>
  );
}

/** Each takes a covered screen out of a browser's tab order without discarding its layout. Phones ignore both. */
const coveredStyles = StyleSheet.create({
  // The browser also skips the styles of the four tabs inside.
  stack: {contentVisibility: 'hidden'} as ViewStyle,
  // The browser still lays out a tab that mounts in the background.
  tab: {visibility: 'hidden'} as ViewStyle,
});
