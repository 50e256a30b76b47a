import {useRef} from 'react';
import type {ScrollViewProps} from 'react-native';

const END_TOLERANCE = 24;

/** Returns list props that keep the end in view when the keyboard or the composer takes some of the list's height. */
export function useEndAnchor(
  scrollToEnd: () => void,
  {startsAtEnd}: {startsAtEnd: boolean},
): Pick<ScrollViewProps, 'onScroll' | 'onLayout'> {
  const isAtEndRef = useRef(startsAtEnd);
  const heightRef = useRef(0);
  return {
    onScroll({nativeEvent: {contentSize, contentOffset, layoutMeasurement}}) {
      isAtEndRef.current =
        contentSize.height - contentOffset.y - layoutMeasurement.height <
        END_TOLERANCE;
    },
    onLayout({nativeEvent}) {
      const {height} = nativeEvent.layout;
      if (isAtEndRef.current && height < heightRef.current) {
        scrollToEnd();
      }
      heightRef.current = height;
    },
  };
}
