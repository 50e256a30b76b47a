import {formatCny, hasPermission} from '@tallygoose/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Grid} from '../components/common/Grid';
import {IconButton} from '../components/common/IconButton';
import {Screen, ScreenContent} from '../components/common/Screen';
import {HeaderButton, ScreenHeader} from '../components/common/ScreenHeader';
import {Section} from '../components/common/Section';
import {SummaryCard, SummaryFigure} from '../components/common/SummaryCard';
import {LedgerCard} from '../components/ledger/LedgerCard';
import {LedgerNameDialog} from '../components/ledger/LedgerNameDialog';
import {LedgerOptionsSheet} from '../components/ledger/LedgerOptionsSheet';
import {Welcome} from '../components/ledger/Welcome';
import {useDateFormat, useToday} from '../contexts/TodayContext';
import {spacing} from '../styles/theme';
import {createThemedStyles} from '../styles/useTheme';
import type {LedgerSummary, MonthTotals} from '../types/ledger';
import {joinDetails} from '../utils/joinDetails';

const CREATE_BUTTON_SIZE = 56;

interface LedgerListScreenProps {
  ledgers: LedgerSummary[];
  monthTotals: MonthTotals | undefined;
  syncStatusText: string | undefined;
  onOpenJoin(): void;
  onOpenLedger(ledgerId: string): void;
  onOpenSharing(ledgerId: string): void;
  onOpenSettings(): void;
  onCreateLedger(name: string): Promise<boolean>;
  onRenameLedger(ledgerId: string, name: string): Promise<boolean>;
  onDeleteLedger(ledgerId: string): unknown;
}

export function LedgerListScreen({
  ledgers,
  monthTotals,
  syncStatusText,
  onOpenJoin,
  onOpenLedger,
  onOpenSharing,
  onOpenSettings,
  onCreateLedger,
  onRenameLedger,
  onDeleteLedger,
}: LedgerListScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const bottomMargin = useSafeAreaInsets().bottom + spacing.xl;
  const monthName = useDateFormat().formatPattern(useToday(), 'month');
  const [isCreating, setIsCreating] = useState(false);
  const [optionsLedgerId, setOptionsLedgerId] = useState<string>();
  const optionsLedger = ledgers.find(({id}) => id === optionsLedgerId);
  const ownedLedgers = ledgers.filter(({role}) => role === 'owner');

  const renderSection = (title: string, sectionLedgers: LedgerSummary[]) =>
    sectionLedgers.length > 0 && (
      <Section title={title}>
        <Grid>
          {sectionLedgers.map(ledger => (
            <LedgerCard
              key={ledger.id}
              ledger={ledger}
              monthTotal={
                monthTotals && (monthTotals.byLedgerId[ledger.id] ?? '0.00')
              }
              onOpen={() => onOpenLedger(ledger.id)}
              onOpenOptions={
                hasPermission(ledger.role, 'manageLedger')
                  ? () => setOptionsLedgerId(ledger.id)
                  : undefined
              }
            />
          ))}
        </Grid>
      </Section>
    );

  const summary = ownedLedgers.length > 0 && monthTotals && (
    <SummaryCard>
      <SummaryFigure
        isPrimary
        label={joinDetails(monthName, t('expense.kinds.personal'))}
        value={formatCny(monthTotals.owned.personal)}
      />
      <SummaryFigure
        label={t('expense.kinds.business')}
        value={formatCny(monthTotals.owned.business)}
      />
    </SummaryCard>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('ledgers.title')}
        hasBanner
        canSubtitleWrap
        subtitle={syncStatusText}
        actions={
          <>
            <HeaderButton
              icon="link"
              label={t('sharing.join.title')}
              onPress={onOpenJoin}
            />
            <HeaderButton
              icon="settings"
              label={t('settings.title')}
              onPress={onOpenSettings}
            />
          </>
        }
      />
      {ledgers.length === 0 ? (
        <Welcome onCreateLedger={() => setIsCreating(true)} />
      ) : (
        <>
          <ScreenContent
            summary={summary}
            contentContainerStyle={{
              paddingBottom: bottomMargin + CREATE_BUTTON_SIZE + spacing.lg,
            }}>
            {renderSection(t('ledgers.owned'), ownedLedgers)}
            {renderSection(
              t('ledgers.sharedWithMe'),
              ledgers.filter(({role}) => role !== 'owner'),
            )}
          </ScreenContent>
          <IconButton
            icon="plus"
            color="onPrimary"
            label={t('ledgers.createTitle')}
            onPress={() => setIsCreating(true)}
            style={[styles.createButton, {bottom: bottomMargin}]}
          />
        </>
      )}
      {isCreating && (
        <LedgerNameDialog
          onSubmit={onCreateLedger}
          onClose={() => setIsCreating(false)}
        />
      )}
      {optionsLedger && (
        <LedgerOptionsSheet
          ledger={optionsLedger}
          onOpenSharing={() => onOpenSharing(optionsLedger.id)}
          onRename={name => onRenameLedger(optionsLedger.id, name)}
          onDelete={() => onDeleteLedger(optionsLedger.id)}
          onClose={() => setOptionsLedgerId(undefined)}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  createButton: {
    position: 'absolute',
    right: spacing.xl,
    width: CREATE_BUTTON_SIZE,
    height: CREATE_BUTTON_SIZE,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
