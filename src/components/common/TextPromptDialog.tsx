import {exceedsLength, sanitizeText} from '@tallygoose/core';
import {useState} from 'react';
import {Dialog} from './Dialog';
import {TextField} from './TextField';
import {usePendingAction} from './usePendingAction';

interface TextPromptDialogProps {
  title: string;
  label: string;
  placeholder?: string;
  initialText?: string;
  maxLength: number;
  confirmLabel: string;
  /** Receives text that is trimmed, not empty and within the limit. It is not called again until a returned promise settles. */
  onSubmit(text: string): unknown;
  onCancel(): void;
}

export function TextPromptDialog({
  label,
  placeholder,
  initialText = '',
  maxLength,
  onSubmit,
  ...dialogProps
}: TextPromptDialogProps) {
  const [text, setText] = useState(initialText);
  const isValid = sanitizeText(text) !== '' && !exceedsLength(text, maxLength);
  const {isPending, runAction} = usePendingAction();

  // The Enter key bypasses the confirm button's own guard.
  function submitText() {
    if (isValid && !isPending()) {
      runAction(() => onSubmit(sanitizeText(text)));
    }
  }

  return (
    <Dialog {...dialogProps} canConfirm={isValid} onConfirm={submitText}>
      <TextField
        autoFocus
        selectTextOnFocus={initialText !== ''}
        enterKeyHint="done"
        label={label}
        placeholder={placeholder}
        maxLength={maxLength}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
