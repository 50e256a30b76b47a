import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAttachmentServices} from '../../contexts/AttachmentContext';
import {radii, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import type {AttachmentSummary} from '../../types/attachment';
import {Badge} from '../common/Badge';
import {MissingFile} from './MissingFile';

const DEFAULT_THUMBNAIL_SIZE = 88;
const MIN_LABELLED_SIZE = 72;

interface AttachmentThumbnailProps {
  attachment: AttachmentSummary;
  size?: number;
}

/** The top of the first page, where a receipt names its merchant. The surrounding control has the accessible name. */
export function AttachmentThumbnail({
  attachment,
  size = DEFAULT_THUMBNAIL_SIZE,
}: AttachmentThumbnailProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {FileLoader} = useAttachmentServices();
  const hasLabels = size >= MIN_LABELLED_SIZE;
  return (
    <View style={[styles.frame, {width: size, height: size}]}>
      <FileLoader attachment={attachment}>
        {({uris, failure}) =>
          uris ? (
            <>
              <Image
                accessibilityLabel=""
                source={uris.thumbnailUri}
                recyclingKey={attachment.id}
                // A disk cache would keep a copy of a deleted receipt.
                cachePolicy="memory"
                contentPosition="top"
                style={StyleSheet.absoluteFill}
              />
              {hasLabels && attachment.mimeType === 'application/pdf' && (
                <View style={styles.badge}>
                  <Badge tone="accent" label={t('attachments.pdf')} />
                </View>
              )}
            </>
          ) : (
            <MissingFile
              failure={failure}
              detail={hasLabels ? 'label' : 'icon'}
            />
          )
        }
      </FileLoader>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  badge: {position: 'absolute', left: spacing.xs, bottom: spacing.xs},
}));
