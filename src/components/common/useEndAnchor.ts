import {useState} from 'react';
import type {ScrollViewProps} from 'react-native';

const END_TOLERANCE = 2;

function createEndAnchor(scrollToEnd: () => void, startsAtEnd: boolean) {
  let isAnchored = startsAtEnd;
  let previousOffset = 0;
  let previousHeight = 0;

  function followEnd() {
    if (isAnchored) {
      scrollToEnd();
    }
  }

  const scrollProps = {
    onScroll({nativeEvent: {contentSize, contentOffset, layoutMeasurement}}) {
      const distance =
        contentSize.height - contentOffset.y - layoutMeasurement.height;
      // New content also increases the distance, so only scrolling up releases the anchor.
      // A list also scrolls by itself when it measures rows above the visible ones, which must not restore the anchor.
      const isAtEnd = distance < END_TOLERANCE;
      isAnchored = isAnchored
        ? isAtEnd || contentOffset.y >= previousOffset
        : isAtEnd && contentSize.height === previousHeight;
      previousHeight = contentSize.height;
      previousOffset = contentOffset.y;
    },
    onLayout: followEnd,
    onContentSizeChange: followEnd,
  } satisfies ScrollViewProps;

  return {
    scrollProps,
    followEnd,
    getIsAnchored: () => isAnchored,
    setIsAnchored(value: boolean) {
      isAnchored = value;
      followEnd();
    },
  };
}

/**
 * Keeps the end of a list in view while its content grows or the keyboard takes some of its height.
 * It keeps the `scrollToEnd` of the first render, which must not animate: a change of layout stops an animation short.
 */
export function useEndAnchor(
  scrollToEnd: () => void,
  {startsAtEnd}: {startsAtEnd: boolean},
) {
  return useState(() => createEndAnchor(scrollToEnd, startsAtEnd))[0];
}
