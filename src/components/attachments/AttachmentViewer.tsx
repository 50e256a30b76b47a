import {ATTACHMENT_KINDS} from '@tallygoose/core';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {GalleryRefType} from 'react-native-zoom-toolkit';
import {useAttachmentServices} from '../../contexts/AttachmentContext';
import {layout} from '../../styles/layout';
import {darkTheme, sizes, spacing} from '../../styles/theme';
import {ThemeContext} from '../../styles/useTheme';
import type {AttachmentSummary} from '../../types/attachment';
import {AppText} from '../common/AppText';
import {Dialog} from '../common/Dialog';
import {IconButton} from '../common/IconButton';
import {Layer} from '../common/Layer';
import {SegmentedControl} from '../common/SegmentedControl';
import {Stepper} from '../common/Stepper';
import {listPages, PageGallery} from './PageGallery';
import {useCurrentPage} from './useCurrentPage';

interface AttachmentViewerProps {
  attachments: readonly AttachmentSummary[];
  initialAttachmentId: string;
  isEditable: boolean;
  onClose(): void;
}

/** Shows the pages of all `attachments` in sequence, on the whole screen and on dark in both themes. */
export function AttachmentViewer({
  attachments,
  initialAttachmentId,
  isEditable,
  onClose,
}: AttachmentViewerProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {changeAttachmentKind, removeAttachment} = useAttachmentServices();
  const galleryRef = useRef<GalleryRefType>(null);
  const pages = listPages(attachments);
  const {currentPage, currentIndex, selectIndex} = useCurrentPage(
    pages,
    pages.findIndex(page => page.attachment.id === initialAttachmentId),
  );
  const [attachmentToRemove, setAttachmentToRemove] =
    useState<AttachmentSummary>();
  if (!currentPage) {
    return null;
  }
  const {attachment} = currentPage;

  return (
    <Modal
      statusBarTranslucent
      aria-label={t('attachments.title')}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <ThemeContext value={darkTheme}>
        <Layer
          style={[
            styles.viewer,
            {
              paddingTop: insets.top,
              paddingBottom: Math.max(insets.bottom, spacing.lg),
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}>
          <View style={styles.header}>
            <IconButton
              icon="x"
              color="text"
              label={t('common.close')}
              onPress={onClose}
            />
            <AppText role="heading" variant="heading" style={layout.fill}>
              {t(`attachments.kinds.${attachment.kind}`)}
            </AppText>
            {isEditable && (
              <IconButton
                icon="trash-2"
                color="text"
                label={t('attachments.remove')}
                onPress={() => setAttachmentToRemove(attachment)}
              />
            )}
          </View>
          <PageGallery
            ref={galleryRef}
            pages={pages}
            currentPage={currentPage}
            onChangeIndex={selectIndex}
          />
          <View style={[layout.column, styles.footer]}>
            {pages.length > 1 && (
              <Stepper
                label={t('attachments.pagePosition', {
                  number: currentIndex + 1,
                  total: pages.length,
                })}
                previousLabel={t('attachments.previousPage')}
                nextLabel={t('attachments.nextPage')}
                index={currentIndex}
                itemCount={pages.length}
                onChangeIndex={newIndex =>
                  galleryRef.current?.setIndex(newIndex)
                }
              />
            )}
            {isEditable && (
              <SegmentedControl
                label={t('attachments.kind')}
                options={ATTACHMENT_KINDS.map(kind => ({
                  value: kind,
                  label: t(`attachments.kinds.${kind}`),
                }))}
                value={attachment.kind}
                onChange={kind => changeAttachmentKind(attachment, kind)}
              />
            )}
          </View>
          {attachmentToRemove && (
            <Dialog
              title={t('attachments.removeTitle')}
              message={t('attachments.removeMessage')}
              confirmLabel={t('attachments.confirmRemove')}
              confirmVariant="destructive"
              onConfirm={() => {
                setAttachmentToRemove(undefined);
                return removeAttachment(attachmentToRemove);
              }}
              onCancel={() => setAttachmentToRemove(undefined)}
            />
          )}
        </Layer>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: darkTheme.colors.background},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  footer: {
    maxWidth: sizes.maxModalWidth,
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
});
