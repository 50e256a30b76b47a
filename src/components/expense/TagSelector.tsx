import {LIMITS} from '@tallygoose/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getTagLabel} from '../../i18n/labels';
import {layout} from '../../styles/layout';
import {Chip} from '../common/Chip';
import {TextPromptDialog} from '../common/TextPromptDialog';

interface TagSelectorProps {
  availableTags: readonly string[];
  selectedTags: readonly string[];
  /** A newly selected tag is the last one. Resolving with false keeps a typed name in its dialog. */
  onChange(selectedTags: string[]): void | Promise<boolean>;
}

export function TagSelector({
  availableTags,
  selectedTags,
  onChange,
}: TagSelectorProps) {
  const {t} = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const tags = [...new Set([...availableTags, ...selectedTags])];

  const setTagSelected = (tag: string, isSelected: boolean) =>
    onChange([
      ...selectedTags.filter(selectedTag => selectedTag !== tag),
      ...(isSelected ? [tag] : []),
    ]);

  /** Typing the name of an existing tag selects that tag. */
  async function createTag(name: string) {
    const existingTag = tags.find(
      tag => getTagLabel(t, tag).toLowerCase() === name.toLowerCase(),
    );
    if ((await setTagSelected(existingTag ?? name, true)) !== false) {
      setIsCreating(false);
    }
  }

  return (
    <View
      role="group"
      aria-label={t('expense.fields.tags')}
      style={layout.wrap}>
      {tags.map(tag => (
        <Chip
          key={tag}
          role="checkbox"
          label={getTagLabel(t, tag)}
          isSelected={selectedTags.includes(tag)}
          onPress={() => setTagSelected(tag, !selectedTags.includes(tag))}
        />
      ))}
      {selectedTags.length < LIMITS.tagsPerExpense && (
        <Chip
          icon="plus"
          label={t('tags.create')}
          onPress={() => setIsCreating(true)}
        />
      )}
      {isCreating && (
        <TextPromptDialog
          title={t('tags.create')}
          label={t('tags.name')}
          placeholder={t('tags.namePlaceholder')}
          maxLength={LIMITS.tagLength}
          confirmLabel={t('common.add')}
          onSubmit={createTag}
          onCancel={() => setIsCreating(false)}
        />
      )}
    </View>
  );
}
