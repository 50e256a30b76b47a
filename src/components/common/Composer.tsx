import {exceedsLength, sanitizeText} from '@tallygoose/core';
import {
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {type TextInput, type TextInputKeyPressEvent, View} from 'react-native';
import {radii, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {joinLines} from '../../utils/joinLines';
import {ActionBar} from './ActionBar';
import {AppTextInput} from './AppTextInput';
import {LengthError} from './FieldError';
import {IconButton} from './IconButton';
import {useFocusRing} from './useFocusRing';

/** The key code of a key press that an input method consumes. */
const IME_KEY_CODE = 229;

type SendText = (text: string) => unknown;

export interface ComposerHandle {
  focus(): void;
  appendText(text: string): void;
  /** Puts the text of a failed send back, before what was typed since. */
  restoreText(text: string): void;
  /** Sends the text, even if it is empty or too long, through `send` instead of `onSend`. */
  submitText(send: SendText): void;
}

interface ComposerProps {
  ref?: Ref<ComposerHandle>;
  /** The accessible name of the input. */
  label: string;
  placeholder: string;
  sendLabel: string;
  maxLength: number;
  autoFocus?: boolean;
  initialText?: string;
  /** Also called when sending clears the text. */
  onChangeText?(text: string): void;
  onSend: SendText;
  /** Shown above the input. */
  header?: ReactNode;
  /** Controls before the input. */
  leading?: ReactNode;
  /** A control at the end of the input. */
  accessory?: ReactNode;
  /** Takes the position of the input and its controls. The text is kept meanwhile. */
  replacement?: ReactNode;
}

const joinTexts = (first: string, second: string) =>
  first && second ? `${first.trimEnd()} ${second}` : first + second;

/** The input bar at the bottom of a screen. It owns its text, so typing renders nothing else. */
export function Composer({
  ref,
  label,
  placeholder,
  sendLabel,
  maxLength,
  autoFocus,
  initialText = '',
  onChangeText,
  onSend,
  header,
  leading,
  accessory,
  replacement,
}: ComposerProps) {
  const styles = useStyles();
  const {focusHandlers, ringStyle} = useFocusRing();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);
  // A send can fail before the cleared input has rendered.
  const latestTextRef = useRef(text);
  const [heldHeight, setHeldHeight] = useState<number>();
  const canSend = sanitizeText(text) !== '' && !exceedsLength(text, maxLength);

  function changeText(newText: string) {
    latestTextRef.current = newText;
    setText(newText);
    onChangeText?.(newText);
  }

  function submitText(send: SendText) {
    changeText('');
    return send(text);
  }

  /** The cleared input keeps its height until the result appears, so that the list above moves once. */
  async function sendText() {
    if (canSend) {
      setHeldHeight(inputRef.current?.offsetHeight);
      await submitText(onSend);
      setHeldHeight(undefined);
    }
  }

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    appendText: addedText => changeText(joinTexts(text, addedText)),
    restoreText: sentText =>
      changeText(joinLines(sentText, latestTextRef.current)),
    submitText,
  }));

  /** A hardware keyboard's Enter sends. Only its events have modifiers; the on-screen key calls `onSubmitEditing`. */
  function handleKeyPress(event: TextInputKeyPressEvent) {
    const {key, keyCode, shiftKey, isComposing}: Partial<KeyboardEvent> =
      event.nativeEvent;
    if (
      key === 'Enter' &&
      shiftKey === false &&
      !isComposing &&
      keyCode !== IME_KEY_CODE
    ) {
      event.preventDefault();
      sendText();
    }
  }

  return (
    <ActionBar style={styles.bar}>
      {header}
      <LengthError text={text} maxLength={maxLength} />
      {replacement || (
        <View style={styles.row}>
          {leading}
          <View
            style={[
              styles.row,
              styles.field,
              ringStyle,
              {minHeight: heldHeight},
            ]}>
            <AppTextInput
              {...focusHandlers}
              ref={inputRef}
              multiline
              autoFocus={autoFocus}
              enterKeyHint="send"
              submitBehavior="submit"
              label={label}
              placeholder={placeholder}
              value={text}
              onChangeText={changeText}
              onKeyPress={handleKeyPress}
              onSubmitEditing={sendText}
              style={[styles.input, !accessory && styles.inputWithoutAccessory]}
            />
            {accessory}
          </View>
          <IconButton
            isRepeatable
            icon="arrow-up"
            color="onPrimary"
            label={sendLabel}
            disabled={!canSend}
            onPress={sendText}
            style={[styles.sendButton, !canSend && styles.disabledSendButton]}
          />
        </View>
      )}
    </ActionBar>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {paddingHorizontal: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  field: {
    flex: 1,
    borderRadius: radii.xl,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    maxHeight: 132,
    paddingLeft: spacing.lg,
    paddingRight: 0,
    paddingVertical: 11,
    lineHeight: 22,
  },
  inputWithoutAccessory: {paddingRight: spacing.lg},
  sendButton: {marginLeft: spacing.sm, backgroundColor: colors.primary},
  disabledSendButton: {opacity: 0.4},
}));
