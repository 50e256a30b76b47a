import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {EmptyState} from '../common/EmptyState';
import {Touchable} from '../common/Touchable';

interface EmptyThreadProps {
  canSend: boolean;
  onSelectExample(sentence: string): unknown;
}

export function EmptyThread({canSend, onSelectExample}: EmptyThreadProps) {
  const {t} = useTranslation();
  if (!canSend) {
    return (
      <EmptyState
        icon="inbox"
        title={t('chat.readOnlyEmptyTitle')}
        message={t('chat.readOnlyEmptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="message-circle"
      title={t('chat.emptyTitle')}
      message={t('chat.emptyMessage')}>
      {Object.values(t('chat.examples', {returnObjects: true})).map(
        sentence => (
          <Touchable
            key={sentence}
            onPress={() => onSelectExample(sentence)}
            style={styles.example}>
            <Card style={styles.card}>
              <AppText variant="label" color="accent" align="center">
                {sentence}
              </AppText>
            </Card>
          </Touchable>
        ),
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  example: {alignSelf: 'stretch'},
  card: {padding: spacing.md},
});
