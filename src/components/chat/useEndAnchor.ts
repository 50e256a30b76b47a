import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useRef} from 'react';
import type {ScrollViewProps} from 'react-native';

const END_TOLERANCE = 24;

/** Returns list props that keep the end in view when the keyboard or the composer takes some of the list's height. */
export function useEndAnchor<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
): Pick<ScrollViewProps, 'onScroll' | 'onLayout'> {
  const isAtEndRef = useRef(true);
  const heightRef = useRef(0);
  return {
    onScroll({nativeEvent: {contentSize, contentOffset, layoutMeasurement}}) {
      isAtEndRef.current =
        contentSize.height - contentOffset.y - layoutMeasurement.height <
        END_TOLERANCE;
    },
    onLayout({nativeEvent: {layout}}) {
      if (isAtEndRef.current && layout.height < heightRef.current) {
        listRef.current?.getNativeScrollRef()?.scrollToEnd({animated: false});
      }
      heightRef.current = layout.height;
    },
  };
}
