import {exceedsLength, sanitizeText} from '@tallygoose/core';
import {
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {type TextInput, type TextInputKeyPressEvent, View} from 'react-native';
import {layout} from '../../styles/layout';
import {radii, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {AppTextInput} from './AppTextInput';
import {LengthError} from './FieldError';
import {IconButton} from './IconButton';

/** The key code of a key press that an input method consumes. */
const IME_KEY_CODE = 229;

export interface ComposerHandle {
  /** Replaces the text and focuses the input. */
  setText(text: string): void;
}

interface ComposerProps {
  ref?: Ref<ComposerHandle>;
  /** The accessible name of the input. */
  label: string;
  placeholder: string;
  sendLabel: string;
  maxLength: number;
  /** Resolves with false when the text was not stored, which puts it back in the input. */
  onSend(text: string): Promise<boolean>;
  /** Controls before the input. */
  leading?: ReactNode;
}

/** The input bar at the bottom of a screen. It owns its text, so typing renders nothing else. */
export function Composer({
  ref,
  label,
  placeholder,
  sendLabel,
  maxLength,
  onSend,
  leading,
}: ComposerProps) {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const canSend = sanitizeText(text) !== '' && !exceedsLength(text, maxLength);

  useImperativeHandle(ref, () => ({
    setText(newText) {
      setText(newText);
      inputRef.current?.focus();
    },
  }));

  async function sendText() {
    if (canSend) {
      setText('');
      if (!(await onSend(text))) {
        setText(laterText => text + laterText);
      }
    }
  }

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
    <View style={styles.bar}>
      <View style={[layout.column, styles.content]}>
        <LengthError text={text} maxLength={maxLength} />
        <View style={styles.row}>
          {leading}
          <AppTextInput
            ref={inputRef}
            multiline
            enterKeyHint="send"
            submitBehavior="submit"
            label={label}
            placeholder={placeholder}
            value={text}
            onChangeText={setText}
            onKeyPress={handleKeyPress}
            onSubmitEditing={sendText}
            style={styles.input}
          />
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
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  input: {
    flex: 1,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    lineHeight: 22,
    borderRadius: radii.xl,
    backgroundColor: colors.surfaceMuted,
  },
  sendButton: {marginLeft: spacing.sm, backgroundColor: colors.primary},
  disabledSendButton: {opacity: 0.4},
}));
