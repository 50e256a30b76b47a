import {useRef} from 'react';
import {ChatComposer} from '../components/chat/ChatComposer';
import type {ComposerHandle} from '../components/common/Composer';
import {useTrackImport} from '../contexts/FileImportContext';
import {useLedger} from '../contexts/LedgerContext';
import {useComposerText} from '../hooks/useComposerText';
import type {ExternalFile} from '../platform/filePicker';
import {
  useSendFilesMutation,
  useSendMessageMutation,
} from '../store/chatEndpoints';
import {hasSucceeded} from '../store/hasSucceeded';

/** Separate from `ChatContainer`, so that saving the unsent text renders no list. */
export function ChatComposerContainer() {
  const {id: ledgerId} = useLedger();
  const trackImport = useTrackImport();
  const composerRef = useRef<ComposerHandle>(null);
  const {isLoading, initialText, changeText, flushText, trackSend} =
    useComposerText(ledgerId, text => composerRef.current?.restoreText(text));
  const [sendMessage] = useSendMessageMutation();
  const [sendFiles] = useSendFilesMutation();

  const sendText = (text: string) =>
    trackSend(text, () =>
      hasSucceeded(sendMessage({ledgerId, text, clearsComposer: true})),
    );

  const importFiles = (files: ExternalFile[], text: string) =>
    trackSend(text, async () => {
      flushText();
      const {data: isTextSent = false} = await trackImport(
        {targetId: ledgerId, fileCount: files.length},
        observer => sendFiles({...observer, ledgerId, files, text}),
      );
      return isTextSent;
    });

  return (
    !isLoading && (
      <ChatComposer
        composerRef={composerRef}
        initialText={initialText}
        onChangeText={changeText}
        onSendText={sendText}
        onSendFiles={importFiles}
      />
    )
  );
}
