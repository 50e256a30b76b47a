import {ChatComposer} from '../components/chat/ChatComposer';
import {useTrackImport} from '../contexts/FileImportContext';
import {useLedger} from '../contexts/LedgerContext';
import type {ExternalFile} from '../platform/filePicker';
import {
  useSendFilesMutation,
  useSendMessageMutation,
} from '../store/chatEndpoints';
import {hasSucceeded} from '../store/hasSucceeded';
import {useComposerText} from './useComposerText';

/** Separate from `ChatContainer`, so that saving the unsent text renders no list. */
export function ChatComposerContainer() {
  const {id: ledgerId} = useLedger();
  const trackImport = useTrackImport();
  const composer = useComposerText(ledgerId);
  const [sendMessage] = useSendMessageMutation();
  const [sendFiles] = useSendFilesMutation();

  async function importFiles(files: ExternalFile[], text: string) {
    composer.flushText();
    const {data: isTextSent = false} = await trackImport(
      {targetId: ledgerId, fileCount: files.length},
      observer => sendFiles({...observer, ledgerId, files, text}),
    );
    return isTextSent;
  }

  return (
    !composer.isLoading && (
      <ChatComposer
        initialText={composer.initialText}
        textRevision={composer.textRevision}
        onChangeText={composer.changeText}
        onSendText={text =>
          composer.trackSend(text, () =>
            hasSucceeded(sendMessage({ledgerId, text, clearsComposer: true})),
          )
        }
        onSendFiles={(files, text) =>
          composer.trackSend(text, () => importFiles(files, text))
        }
      />
    )
  );
}
