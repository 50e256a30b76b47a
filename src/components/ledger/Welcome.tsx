import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Logo} from '../common/Logo';
import {ScreenContent} from '../common/Screen';

export function Welcome({onCreateLedger}: {onCreateLedger(): void}) {
  const {t} = useTranslation();
  return (
    <ScreenContent contentContainerStyle={styles.content}>
      <Logo size={104} />
      <AppText role="heading" variant="display">
        {t('common.appName')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('ledgers.tagline')}
      </AppText>
      <Button
        label={t('ledgers.createFirst')}
        onPress={onCreateLedger}
        style={styles.button}
      />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: sizes.maxMessageWidth,
  },
  button: {alignSelf: 'stretch', minHeight: 52, marginTop: spacing.lg},
});
