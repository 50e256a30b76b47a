import {
  getNextStatus,
  type RecordKey,
  type ReimbursementStatus,
} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../styles/theme';
import type {ClaimControls, ClaimSummary} from '../../types/claim';
import type {ExportControls} from '../../types/export';
import {ActionBar, ButtonRow} from '../common/ActionBar';
import {Button} from '../common/Button';
import {ExportPanel} from '../export/ExportPanel';

export interface ClaimActionsProps {
  controls: ClaimControls;
  summary: ClaimSummary | undefined;
  exportControls: ExportControls;
  onMarkSelection(status: ReimbursementStatus): unknown;
  onMarkSubmitted(keys: RecordKey[]): Promise<boolean>;
}

export function ClaimActions({
  controls,
  summary,
  exportControls,
  onMarkSelection,
  onMarkSubmitted,
}: ClaimActionsProps) {
  const {t} = useTranslation();
  const {view, canEdit, setChecked} = controls;
  const {state, startExport, closeExport} = exportControls;

  if (state?.step === 'ready' && state.pendingKeys.length > 0) {
    const {pendingKeys} = state;
    return (
      <ExportPanel
        {...exportControls}
        hint={t('reimbursement.submitOffer', {count: pendingKeys.length})}
        actionButton={
          <Button
            variant={state.isOutdated ? 'secondary' : 'primary'}
            label={t('reimbursement.markNext.pending')}
            onPress={async () =>
              (await onMarkSubmitted(pendingKeys)) && closeExport()
            }
            style={styles.button}
          />
        }
      />
    );
  }
  if (state?.step === 'incomplete') {
    const expenses = state.failures.map(({expense}) => expense);
    return (
      <ExportPanel
        {...exportControls}
        actionButton={
          <Button
            variant="secondary"
            label={t('exporting.deselect', {count: expenses.length})}
            onPress={() => {
              setChecked(expenses, false);
              closeExport();
            }}
            style={styles.button}
          />
        }
      />
    );
  }
  if (state) {
    return <ExportPanel {...exportControls} />;
  }

  const {status} = view;
  const isEmpty = summary?.count === 0;
  return (
    <ActionBar>
      <ButtonRow>
        {canEdit && status !== 'reimbursed' && (
          <Button
            variant="secondary"
            label={t(`reimbursement.markNext.${status}`)}
            disabled={isEmpty}
            onPress={() => onMarkSelection(getNextStatus(status)!)}
            style={styles.button}
          />
        )}
        <Button
          icon="share"
          label={t('reimbursement.exportZip')}
          disabled={isEmpty}
          onPress={startExport}
          style={styles.button}
        />
      </ButtonRow>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  // With this padding two buttons fit in 320 points.
  button: {paddingHorizontal: spacing.sm},
});
