import {useTranslation} from 'react-i18next';
import {AppText} from '../common/AppText';
import {BottomSheet} from '../common/BottomSheet';
import {TagSelector} from '../expense/TagSelector';

interface PinnedTagSheetProps {
  availableTags: readonly string[];
  pinnedTag: string | null;
  onPinTag(tag: string | null): unknown;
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
        onChange={tags => {
          onClose();
          onPinTag(tags.at(-1) ?? null);
        }}
      />
    </BottomSheet>
  );
}
