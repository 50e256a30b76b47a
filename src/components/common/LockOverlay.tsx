import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AppLock} from '../../contexts/AppLockContext';
import {spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Logo} from './Logo';

export function LockOverlay({state, requestUnlock}: AppLock) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.overlay,
        state === 'concealed' && StyleSheet.absoluteFill,
      ]}>
      <Logo size={104} />
      {state === 'locked' && (
        <>
          <AppText role="heading" variant="title" align="center">
            {t('appLock.locked')}
          </AppText>
          <Button
            icon="unlock"
            label={t('appLock.unlock')}
            onPress={requestUnlock}
            style={styles.button}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  overlay: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    backgroundColor: colors.background,
  },
  button: {width: 240},
}));
