import {Image} from 'expo-image';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useHasOpenModal} from '../../contexts/LayerStackContext';
import type {IncomingShare} from '../../platform/incomingShares';
import {layout} from '../../styles/layout';
import {radii, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import type {LedgerSummary} from '../../types/ledger';
import {isolateRightToLeftText} from '../../utils/isolateRightToLeftText';
import {AppText} from '../common/AppText';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {IconCircle} from '../common/IconCircle';
import {ListRow} from '../common/ListRow';
import {getSharingIcon, getSharingLabel} from '../ledger/ledgerSharing';

const PREVIEW_SIZE = 56;

function SharePreview({share: {text, files}}: {share: IncomingShare}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const image = files.find(file => file.mimeType?.startsWith('image/'));
  const hasFiles = files.length > 0;
  return (
    <View style={styles.preview}>
      {image ? (
        <Image
          accessibilityLabel=""
          source={image.uri}
          cachePolicy="none"
          contentPosition="top"
          style={styles.image}
        />
      ) : (
        <IconCircle icon={hasFiles ? 'file-text' : 'message-square'} />
      )}
      <View style={layout.fill}>
        {hasFiles && (
          <AppText variant="label" numberOfLines={1}>
            {(files.length === 1 && files[0]?.name) ||
              t('incomingShares.fileCount', {count: files.length})}
          </AppText>
        )}
        {text !== '' && (
          <AppText variant="detail" color="textSecondary" numberOfLines={3}>
            {isolateRightToLeftText(text)}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface IncomingShareSheetProps {
  share: IncomingShare;
  ledgers: readonly LedgerSummary[];
  onSelectLedger(ledgerId: string): void;
  onDiscard(): unknown;
  onClose(): void;
}

/** Opens once no other modal is open, because iOS presents only one at a time. */
export function IncomingShareSheet({
  share,
  ledgers,
  onSelectLedger,
  onDiscard,
  onClose,
}: IncomingShareSheetProps) {
  const {t} = useTranslation();
  const hasOpenModal = useHasOpenModal();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && !hasOpenModal) {
    setIsOpen(true);
  }
  return (
    isOpen && (
      <BottomSheet
        title={t('incomingShares.title')}
        footer={
          <Button
            variant="plain"
            label={t('common.discard')}
            onPress={onDiscard}
          />
        }
        onRequestClose={onClose}>
        <SharePreview share={share} />
        <View>
          {ledgers.map(ledger => (
            <ListRow
              key={ledger.id}
              icon={getSharingIcon(ledger)}
              title={ledger.name}
              subtitle={getSharingLabel(t, ledger)}
              onPress={() => onSelectLedger(ledger.id)}
            />
          ))}
        </View>
      </BottomSheet>
    )
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  image: {width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radii.sm},
}));
