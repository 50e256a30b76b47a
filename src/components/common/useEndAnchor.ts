import {useState} from 'react';
import type {ScrollViewProps} from 'react-native';

const END_TOLERANCE = 2;

function createEndAnchor(scrollToEnd: () => void, startsAtEnd: boolean) {
  let isAnchored = startsAtEnd;
  let previousOffset = 0;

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
      isAnchored =
        distance < END_TOLERANCE ||
        (isAnchored && contentOffset.y >= previousOffset);
      previousOffset = contentOffset.y;
    },
    onLayout: followEnd,
    onContentSizeChange: followEnd,
  } satisfies ScrollViewProps;

  return {
    scrollProps,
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
