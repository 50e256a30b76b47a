import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';

interface PageStepperProps {
  index: number;
  pageCount: number;
  onChangeIndex(index: number): void;
}

/** Turns pages without a gesture. */
export function PageStepper({
  index,
  pageCount,
  onChangeIndex,
}: PageStepperProps) {
  const {t} = useTranslation();

  function getStepProps(targetIndex: number) {
    const disabled = targetIndex < 0 || targetIndex >= pageCount;
    return {
      disabled,
      isRepeatable: true,
      color: disabled ? 'switchTrack' : 'text',
      onPress: () => onChangeIndex(targetIndex),
    } as const;
  }

  return (
    <View style={[layout.row, styles.stepper]}>
      <IconButton
        icon="chevron-left"
        label={t('attachments.previousPage')}
        {...getStepProps(index - 1)}
      />
      <AppText isTabular variant="label" aria-live="polite">
        {t('attachments.pagePosition', {number: index + 1, total: pageCount})}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('attachments.nextPage')}
        {...getStepProps(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {justifyContent: 'center'},
});
