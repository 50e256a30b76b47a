/** The unsent text of a ledger's Chat. Sent text stays stored, before the input's, until its message is. */
import {useEffect, useReducer, useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';
import {
  useGetComposerTextQuery,
  useSaveComposerTextMutation,
} from '../store/chatEndpoints';

const SAVE_DELAY_MS = 400;
const MAX_SAVE_DELAY_MS = 1_000;

interface ComposerState {
  /** Undefined until it differs from the stored text. */
  inputText?: string;
  /** The texts of the sends that are running, oldest first. */
  pendingTexts: string[];
  /** Set by the latest composer. */
  reloadInput?(): void;
}

/** An import outlives its composer, so the next composer of the ledger takes over the state. */
const pendingStatesByLedgerId = new Map<string, ComposerState>();

const joinLines = (...lines: (string | undefined)[]) =>
  lines.filter(Boolean).join('\n');

export function useComposerText(ledgerId: string) {
  const {data: storedText = '', isLoading} = useGetComposerTextQuery(ledgerId);
  const [saveComposerText] = useSaveComposerTextMutation();
  const [state] = useState<ComposerState>(
    pendingStatesByLedgerId.get(ledgerId) ?? {pendingTexts: []},
  );
  const [textRevision, reloadInput] = useReducer(count => count + 1, 0);
  useEffect(() => {
    state.reloadInput = reloadInput;
  }, [state]);

  const saveText = () =>
    saveComposerText({
      ledgerId,
      text: joinLines(...state.pendingTexts, state.inputText),
    });
  const saveTextLater = useDebouncedCallback(saveText, SAVE_DELAY_MS, {
    maxWait: MAX_SAVE_DELAY_MS,
    flushOnExit: true,
  });

  return {
    isLoading,
    initialText: state.inputText ?? storedText,
    textRevision,
    flushText: saveTextLater.flush,
    changeText(text: string) {
      state.inputText = text;
      saveTextLater();
    },
    /** Returns `text` to the input if `sendText` resolves with false. */
    async trackSend(text: string, sendText: () => Promise<boolean>) {
      state.pendingTexts.push(text);
      pendingStatesByLedgerId.set(ledgerId, state);
      const isSent = await sendText();
      state.pendingTexts.splice(state.pendingTexts.indexOf(text), 1);
      if (state.pendingTexts.length === 0) {
        pendingStatesByLedgerId.delete(ledgerId);
      }
      if (text && !isSent) {
        state.inputText = joinLines(text, state.inputText);
        state.reloadInput?.();
      }
      if (text && !saveTextLater.isPending()) {
        saveText();
      }
    },
  };
}
