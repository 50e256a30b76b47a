import {useRef} from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {createDoubleTapDetector} from './doubleTap';

export interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'style'
> {
  /** Presses are ignored until a returned promise settles. */
  onPress(): unknown;
  /** Each tap of a double tap counts, as on a stepper. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shared by all controls, because the first tap often puts another control under the finger. */
const detectDoubleTap = createDoubleTapDetector();

/** The base of every control: it shows the press, and acts once on a double tap. */
export function Touchable({
  onPress,
  isRepeatable,
  style,
  ...props
}: TouchableProps) {
  const isPendingRef = useRef(false);

  function handlePress({nativeEvent, timeStamp}: GestureResponderEvent) {
    const {pageX, pageY, detail}: typeof nativeEvent & {detail?: number} =
      nativeEvent;
    const isDoubleTap = detectDoubleTap({
      timeMs: timeStamp,
      pageX,
      pageY,
      clickCount: detail,
    });
    if (!isRepeatable && (isDoubleTap || isPendingRef.current)) {
      return;
    }
    const result = onPress();
    isPendingRef.current = true;
    Promise.resolve(result).finally(() => {
      isPendingRef.current = false;
    });
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});
