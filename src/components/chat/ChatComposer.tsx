import {LIMITS} from '@tallygoose/core';
import {type RefObject, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {DEVICE_PERMISSIONS} from '../../contexts/PermissionsContext';
import type {ExternalFile} from '../../platform/filePicker';
import {PermissionNotice} from '../attachments/PermissionNotice';
import {SourceButtons} from '../attachments/SourceButtons';
import {useFilePicker} from '../attachments/useFilePicker';
import {Composer, type ComposerHandle} from '../common/Composer';
import {IconButton} from '../common/IconButton';
import {ListeningBar} from './ListeningBar';
import {useDictation} from './useDictation';

/** Below this width the text needs the camera button's space, and the camera is reached through Attach. */
const MIN_WIDTH_WITH_CAMERA = 350;
const MIN_WIDTH_WITH_FULL_PLACEHOLDER = 384;

interface ChatComposerProps {
  composerRef: RefObject<ComposerHandle | null>;
  initialText: string;
  onChangeText(text: string): void;
  onSendText(text: string): unknown;
  onSendFiles(files: ExternalFile[], text: string): unknown;
}

export function ChatComposer({
  composerRef,
  initialText,
  onChangeText,
  onSendText,
  onSendFiles,
}: ChatComposerProps) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const [areSourcesShown, setAreSourcesShown] = useState(false);
  const dictation = useDictation(transcript =>
    composerRef.current?.appendText(transcript),
  );
  const picker = useFilePicker(LIMITS.draftsPerMessage, files => {
    setAreSourcesShown(false);
    composerRef.current?.submitText(text => onSendFiles(files, text));
  });
  const scaledWidth = width / fontScale;
  const hasCameraButton =
    picker.sources.includes('camera') && scaledWidth >= MIN_WIDTH_WITH_CAMERA;

  return (
    <>
      <PermissionNotice isBanner permissions={DEVICE_PERMISSIONS} />
      <Composer
        ref={composerRef}
        label={t('chat.message')}
        placeholder={t(
          scaledWidth >= MIN_WIDTH_WITH_FULL_PLACEHOLDER
            ? 'chat.placeholder'
            : 'chat.shortPlaceholder',
        )}
        sendLabel={t('chat.send')}
        maxLength={LIMITS.messageLength}
        initialText={initialText}
        onChangeText={onChangeText}
        onSend={onSendText}
        header={
          areSourcesShown &&
          dictation.partialTranscript === null && <SourceButtons {...picker} />
        }
        leading={
          <>
            {hasCameraButton && (
              <IconButton
                icon="camera"
                label={t('chat.takePhoto')}
                onPress={() => picker.pickFiles('camera')}
              />
            )}
            <IconButton
              icon={areSourcesShown ? 'x' : 'paperclip'}
              label={t('chat.attach')}
              aria-expanded={areSourcesShown}
              onPress={() => setAreSourcesShown(!areSourcesShown)}
            />
          </>
        }
        accessory={
          dictation.isAllowed && (
            <IconButton
              icon="mic"
              label={t('dictation.start')}
              onPress={dictation.startListening}
            />
          )
        }
        replacement={
          dictation.partialTranscript !== null && (
            <ListeningBar
              transcript={dictation.partialTranscript}
              onStop={dictation.stopListening}
              onCancel={dictation.cancelListening}
            />
          )
        }
      />
    </>
  );
}
