import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {layout} from '../styles/layout';

/** Takes a covered screen out of a browser's tab order without discarding its layout. Phones ignore `visibility`. */
export function FocusScope({children}: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <View collapsable={false} style={isFocused ? layout.fill : styles.covered}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  covered: {flex: 1, visibility: 'hidden'} as ViewStyle,
});
