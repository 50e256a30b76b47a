/** The unsent text of a ledger's Chat. Sent text stays stored, before the input's, until its message is. */
import {useEffect, useState} from 'react';
import {
  useGetComposerTextQuery,
  useSaveComposerTextMutation,
} from '../store/chatEndpoints';
import {joinLines} from '../utils/joinLines';
import {useAutosave} from './useAutosave';

/** An import outlives its composer, so the ledger's next composer takes over the state. */
const sendingStatesByLedgerId = new Map<string, ComposerState>();

class ComposerState {
  /** Undefined until it differs from the stored text. */
  inputText?: string;
  /** The texts of the sends that are running, oldest first. */
  private readonly pendingTexts: string[] = [];
  private onRestore?: (text: string) => void;

  constructor(private readonly ledgerId: string) {}

  getUnsentText() {
    return joinLines(...this.pendingTexts, this.inputText);
  }

  setInputText(text: string) {
    this.inputText = text;
  }

  setRestoreListener(listener: (text: string) => void) {
    this.onRestore = listener;
  }

  async trackSend(text: string, sendText: () => Promise<boolean>) {
    this.pendingTexts.push(text);
    sendingStatesByLedgerId.set(this.ledgerId, this);
    const isSent = await sendText();
    this.pendingTexts.splice(this.pendingTexts.indexOf(text), 1);
    if (this.pendingTexts.length === 0) {
      sendingStatesByLedgerId.delete(this.ledgerId);
    }
    if (!isSent) {
      this.inputText = joinLines(text, this.inputText);
      this.onRestore?.(text);
    }
  }
}

/** `onRestore` receives the text of a send that has failed. */
export function useComposerText(
  ledgerId: string,
  onRestore: (text: string) => void,
) {
  const {data: storedText = '', isLoading} = useGetComposerTextQuery(ledgerId);
  const [saveComposerText] = useSaveComposerTextMutation();
  const [state] = useState(
    () => sendingStatesByLedgerId.get(ledgerId) ?? new ComposerState(ledgerId),
  );
  useEffect(() => state.setRestoreListener(onRestore), [state, onRestore]);

  const saveText = () =>
    saveComposerText({ledgerId, text: state.getUnsentText()});
  const saveTextLater = useAutosave(saveText);

  return {
    isLoading,
    initialText: state.inputText ?? storedText,
    flushText: saveTextLater.flush,
    changeText: (text: string) => {
      state.setInputText(text);
      saveTextLater();
    },
    /** `sendText` resolves with whether `text` was stored. */
    trackSend: async (text: string, sendText: () => Promise<boolean>) => {
      await state.trackSend(text, sendText);
      if (text && !saveTextLater.isPending()) {
        saveText();
      }
    },
  };
}
