import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import {radii, sizes, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import type {FilePickerControls, FileSource} from './useFilePicker';

const SOURCE_ICONS: Record<FileSource, IconName> = {
  camera: 'camera',
  photos: 'image',
  pdf: 'file-text',
};

/** Inline rather than in a sheet, because iOS cannot present a picker while a sheet is closing. */
export function SourceButtons({sources, pickFiles}: FilePickerControls) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="group" aria-label={t('attachments.add')} style={layout.row}>
      {sources.map(source => (
        <Touchable
          key={source}
          onPress={() => pickFiles(source)}
          style={styles.button}>
          <Icon name={SOURCE_ICONS[source]} size={18} color="accent" />
          <AppText variant="label" color="accent" align="center">
            {t(`attachments.sources.${source}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs + 2,
    minHeight: sizes.touchTarget,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
}));
