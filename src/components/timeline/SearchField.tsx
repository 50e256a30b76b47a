import {exceedsLength, LIMITS} from '@tallygoose/core';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type TextInput, View} from 'react-native';
import {useDebouncedCallback} from 'use-debounce';
import {layout} from '../../styles/layout';
import {radii, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {AppTextInput} from '../common/AppTextInput';
import {LengthError} from '../common/FieldError';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {useFocusRing} from '../common/useFocusRing';

const DEBOUNCE_DELAY_MS = 150;
const MAX_LENGTH = LIMITS.merchantLength;

/** It owns its text and reports it when typing pauses, so a keystroke renders nothing else. */
export function SearchField({onSearch}: {onSearch(text: string): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {focusHandlers, ringStyle} = useFocusRing();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const reportText = useDebouncedCallback((newText: string) => {
    if (!exceedsLength(newText, MAX_LENGTH)) {
      onSearch(newText.trim());
    }
  }, DEBOUNCE_DELAY_MS);

  function changeText(newText: string) {
    setText(newText);
    reportText(newText);
  }

  function clearText() {
    changeText('');
    reportText.flush();
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, ringStyle]}>
      <View style={layout.row}>
        <Icon name="search" size={18} />
        <AppTextInput
          {...focusHandlers}
          ref={inputRef}
          autoFocus
          autoCapitalize="none"
          enterKeyHint="search"
          label={t('timeline.search.label')}
          placeholder={t('timeline.search.placeholder')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={reportText.flush}
          style={layout.fill}
        />
        {text !== '' && (
          <IconButton
            icon="x-circle"
            label={t('timeline.search.clear')}
            onPress={clearText}
          />
        )}
      </View>
      <LengthError text={text} maxLength={MAX_LENGTH} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  field: {
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
