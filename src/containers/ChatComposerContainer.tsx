import {useDebouncedCallback} from 'use-debounce';
import {ChatComposer} from '../components/chat/ChatComposer';
import {useTrackImport} from '../contexts/FileImportContext';
import {useLedger} from '../contexts/LedgerContext';
import {
  useGetComposerTextQuery,
  useSaveComposerTextMutation,
  useSendFilesMutation,
  useSendMessageMutation,
} from '../store/chatEndpoints';
import {hasSucceeded} from '../store/hasSucceeded';

const SAVE_DELAY_MS = 400;

/** Separate from `ChatContainer`, so that saving the unsent text renders no list. */
export function ChatComposerContainer() {
  const {id: ledgerId} = useLedger();
  const trackImport = useTrackImport();
  const {data: initialText = '', isLoading} = useGetComposerTextQuery(ledgerId);
  const [saveComposerText] = useSaveComposerTextMutation();
  const [sendMessage] = useSendMessageMutation();
  const [sendFiles] = useSendFilesMutation();
  const saveText = useDebouncedCallback(
    (text: string) => saveComposerText({ledgerId, text}),
    SAVE_DELAY_MS,
    {flushOnExit: true},
  );

  return (
    !isLoading && (
      <ChatComposer
        initialText={initialText}
        onChangeText={saveText}
        onSendText={text =>
          hasSucceeded(sendMessage({ledgerId, text, clearsComposer: true}))
        }
        onSendFiles={(files, text) => {
          // Text that was just sent must not return after a restart.
          saveText.flush();
          return trackImport(
            {targetId: ledgerId, fileCount: files.length},
            async observer =>
              (await sendFiles({...observer, ledgerId, files, text})).data ??
              false,
          );
        }}
      />
    )
  );
}
