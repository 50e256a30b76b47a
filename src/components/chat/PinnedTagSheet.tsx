import {useTranslation} from 'react-i18next';
import {AppText} from '../common/AppText';
import {BottomSheet} from '../common/BottomSheet';
import {TagSelector} from '../expense/TagSelector';

interface PinnedTagSheetProps {
  availableTags: readonly string[];
  pinnedTag: string | null;
  /** Resolves with false when the tag was not stored, which keeps the sheet open. */
  onPinTag(tag: string | null): Promise<boolean>;
  onClose(): void;
}

export function PinnedTagSheet({
  availableTags,
  pinnedTag,
  onPinTag,
  onClose,
}: PinnedTagSheetProps) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t('tags.pin')} onRequestClose={onClose}>
      <AppText variant="detail" color="textSecondary">
        {t('tags.pinHint')}
      </AppText>
      <TagSelector
        availableTags={availableTags}
        selectedTags={pinnedTag ? [pinnedTag] : []}
        onChange={async tags => {
          const isStored = await onPinTag(tags.at(-1) ?? null);
          if (isStored) {
            onClose();
          }
          return isStored;
        }}
      />
    </BottomSheet>
  );
}
