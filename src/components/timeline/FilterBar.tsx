import {isBuiltInTag} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getTagLabel} from '../../i18n/labels';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import type {TimelineView} from '../../types/timeline';
import {Chip} from '../common/Chip';
import {ChipBar} from '../common/ChipBar';

type TagFilter = Pick<TimelineView, 'tag' | 'isFamily'>;

interface FilterBarProps {
  availableTags: readonly string[];
  value: TagFilter;
  onChange(value: TagFilter): void;
}

export function FilterBar({availableTags, value, onChange}: FilterBarProps) {
  const {t} = useTranslation();
  // The selected tag stays after its last expense has lost it.
  const tagOptions = [...new Set(availableTags.concat(value.tag ?? []))].map(
    tag => ({tag, label: getTagLabel(t, tag)}),
  );
  const options: (TagFilter & {label: string})[] = [
    {label: t('common.all')},
    ...tagOptions.filter(({tag}) => isBuiltInTag(tag)),
    {isFamily: true, label: t('timeline.family')},
    ...tagOptions.filter(({tag}) => !isBuiltInTag(tag)),
  ];
  return (
    <View style={[layout.column, styles.bar]}>
      <ChipBar role="radiogroup" aria-label={t('timeline.filters')}>
        {options.map(({tag, isFamily, label}) => (
          <Chip
            key={JSON.stringify({tag, isFamily})}
            role="radio"
            label={label}
            isSelected={tag === value.tag && isFamily === value.isFamily}
            onPress={() => onChange({tag, isFamily})}
          />
        ))}
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingTop: spacing.sm, paddingBottom: spacing.xs},
});
