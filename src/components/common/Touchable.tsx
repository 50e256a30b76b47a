import {
  type GestureResponderEvent,
  type NativeSyntheticEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {createDoubleTapDetector} from './doubleTap';
import {usePendingAction} from './usePendingAction';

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

type KeyEvent = NativeSyntheticEvent<{key: string; repeat: boolean}>;

/** Shared by all controls, because the first tap often puts another control under the finger. */
const detectDoubleTap = createDoubleTapDetector();

function completesDoubleTap({nativeEvent, timeStamp}: GestureResponderEvent) {
  // In a browser, Pressable passes the Enter key's DOM event, which has no `nativeEvent`.
  if (!nativeEvent) {
    return false;
  }
  const {pageX, pageY, detail}: typeof nativeEvent & {detail?: number} =
    nativeEvent;
  return detectDoubleTap({timeMs: timeStamp, pageX, pageY, clickCount: detail});
}

/** The base of every control: it shows the press, and acts once on a double tap. */
export function Touchable({
  role = 'button',
  onPress,
  isRepeatable,
  style,
  ...props
}: TouchableProps) {
  const {isPending, runAction} = usePendingAction();

  function handlePress(isDoubleTap: boolean) {
    if (isRepeatable || !(isDoubleTap || isPending())) {
      runAction(onPress);
    }
  }

  function handleKeyDown(event: KeyEvent) {
    const {key, repeat} = event.nativeEvent;
    if (key === ' ') {
      // The default action scrolls.
      event.preventDefault();
      if (!repeat && !props.disabled) {
        handlePress(false);
      }
    }
  }

  // In a browser, Pressable accepts the space bar only on a button.
  const needsKeyHandler = Platform.OS === 'web' && role !== 'button';

  return (
    <Pressable
      {...props}
      {...(needsKeyHandler && {onKeyDown: handleKeyDown})}
      role={role}
      onPress={event => handlePress(completesDoubleTap(event))}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});
