import {View} from 'react-native';
import {radii, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {isolateRightToLeftText} from '../../utils/isolateRightToLeftText';
import {AppText} from '../common/AppText';

export function MessageBubble({text}: {text: string}) {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <AppText selectable color="onPrimary">
        {isolateRightToLeftText(text)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.lg,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
}));
