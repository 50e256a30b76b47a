import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {UnsentChangeCard} from '../components/account/UnsentChangeCard';
import {ButtonRow} from '../components/common/ActionBar';
import {AppText} from '../components/common/AppText';
import {Button} from '../components/common/Button';
import {Dialog} from '../components/common/Dialog';
import {EmptyState} from '../components/common/EmptyState';
import {OptionSheet} from '../components/common/OptionSheet';
import {QueryState, type QueryStatus} from '../components/common/QueryState';
import {Screen} from '../components/common/Screen';
import {ScreenHeader} from '../components/common/ScreenHeader';
import {useIsContentWide} from '../components/common/useIsContentWide';
import {LedgerNameDialog} from '../components/ledger/LedgerNameDialog';
import {getLedgerOptions} from '../i18n/labels';
import {layout} from '../styles/layout';
import {spacing} from '../styles/theme';
import type {LedgerSummary} from '../types/ledger';
import type {UnsentChange, UnsentChangeSelection} from '../types/sync';
import {formatRecordKey} from '../utils/recordKeys';

interface UnsentChangesScreenProps {
  changes: UnsentChange[] | undefined;
  changesQuery: QueryStatus;
  /** Without any, saving asks for a new ledger. */
  writableLedgers: LedgerSummary[];
  onSave(selection: UnsentChangeSelection, ledgerId: string): unknown;
  onSaveToNewLedger(
    selection: UnsentChangeSelection,
    ledgerName: string,
  ): Promise<boolean>;
  onDiscard(selection: UnsentChangeSelection): unknown;
  onLoadMore(): void;
  onBack(): void;
}

export function UnsentChangesScreen({
  changes,
  changesQuery,
  writableLedgers,
  onSave,
  onSaveToNewLedger,
  onDiscard,
  onLoadMore,
  onBack,
}: UnsentChangesScreenProps) {
  const {t} = useTranslation();
  const columnCount = useIsContentWide() ? 2 : 1;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const [prompt, setPrompt] = useState<{
    action: 'save' | 'discard';
    selection: UnsentChangeSelection;
  }>();
  const closePrompt = () => setPrompt(undefined);

  const renderButtons = (selection: UnsentChangeSelection) => (
    <ButtonRow>
      <Button
        variant="plain"
        label={t(
          selection === 'all' ? 'unsentChanges.discardAll' : 'common.discard',
        )}
        onPress={() => setPrompt({action: 'discard', selection})}
      />
      <Button
        variant={selection === 'all' ? 'primary' : 'secondary'}
        label={t(
          selection === 'all' ? 'unsentChanges.saveAll' : 'unsentChanges.save',
        )}
        onPress={() => setPrompt({action: 'save', selection})}
      />
    </ButtonRow>
  );

  return (
    <Screen>
      <ScreenHeader title={t('unsentChanges.title')} onBack={onBack} />
      {!changes ? (
        <QueryState query={changesQuery} />
      ) : changes.length === 0 ? (
        <EmptyState
          icon="check"
          tone="success"
          title={t('unsentChanges.emptyTitle')}
          message={t('unsentChanges.emptyMessage')}>
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={onBack}
            style={layout.soleButton}
          />
        </EmptyState>
      ) : (
        <FlashList
          data={changes}
          numColumns={columnCount}
          keyExtractor={formatRecordKey}
          ListHeaderComponent={
            <View style={styles.row}>
              <AppText variant="detail" color="textSecondary">
                {t('unsentChanges.explanation')}
              </AppText>
              {changes.length > 1 && renderButtons('all')}
            </View>
          }
          renderItem={({item}) => (
            <View style={styles.row}>
              <UnsentChangeCard change={item}>
                {renderButtons({ledgerId: item.ledgerId, id: item.id})}
              </UnsentChangeCard>
            </View>
          )}
          onEndReached={onLoadMore}
          contentContainerStyle={{paddingHorizontal: spacing.sm, paddingBottom}}
        />
      )}
      {prompt?.action === 'save' &&
        (writableLedgers.length > 0 ? (
          <OptionSheet
            title={t('unsentChanges.saveTitle')}
            options={getLedgerOptions(writableLedgers)}
            onSelect={ledgerId => onSave(prompt.selection, ledgerId)}
            onClose={closePrompt}
          />
        ) : (
          <LedgerNameDialog
            onSubmit={name => onSaveToNewLedger(prompt.selection, name)}
            onClose={closePrompt}
          />
        ))}
      {prompt?.action === 'discard' && (
        <Dialog
          title={t('unsentChanges.discardTitle')}
          message={t('unsentChanges.discardMessage')}
          confirmLabel={t('common.discard')}
          confirmVariant="destructive"
          onConfirm={() => {
            closePrompt();
            onDiscard(prompt.selection);
          }}
          onCancel={closePrompt}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.md},
});
