import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import type {ExportControls} from '../../types/export';
import {ActionBar, ButtonRow} from '../common/ActionBar';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {IconButton} from '../common/IconButton';
import {IconCircle} from '../common/IconCircle';
import {ProgressRow} from './ProgressRow';
import {ReceiptFailureList} from './ReceiptFailureList';

interface ExportPanelProps extends ExportControls {
  /** What to do next with the outcome. */
  hint?: string;
  actionButton?: ReactNode;
}

/** Shows an export's progress and outcome. It is no modal, so the app stays usable and iOS can open the share sheet. */
export function ExportPanel({
  state,
  hint,
  actionButton,
  startExport,
  closeExport,
  shareFile,
}: ExportPanelProps) {
  const {t} = useTranslation();
  if (!state) {
    return null;
  }
  const isReady = state.step === 'ready';
  const canShare = isReady && !state.isOutdated;
  return (
    <ActionBar role="group" aria-label={t('exporting.title')}>
      {isReady || state.step === 'incomplete' ? (
        <>
          <View style={layout.row}>
            <IconCircle
              icon={canShare ? 'check' : 'alert-triangle'}
              tone={canShare ? 'success' : isReady ? 'warning' : 'danger'}
              size={36}
            />
            <View role="alert" style={layout.fill}>
              <AppText variant="label">
                {isReady
                  ? t(canShare ? 'exporting.ready' : 'exporting.outdated')
                  : t('exporting.incomplete', {count: state.failures.length})}
              </AppText>
              {isReady && (
                <AppText
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={1}
                  ellipsizeMode="middle">
                  {state.fileName}
                </AppText>
              )}
            </View>
            {canShare && (
              <IconButton
                icon="share"
                color="accent"
                label={t('exporting.shareAgain')}
                onPress={() => shareFile(state.file)}
              />
            )}
            <IconButton
              icon="x"
              label={t('common.close')}
              onPress={closeExport}
            />
          </View>
          {!isReady && <ReceiptFailureList failures={state.failures} />}
          {hint !== undefined && <AppText variant="detail">{hint}</AppText>}
          {(actionButton || !canShare) && (
            <ButtonRow>
              {actionButton}
              {!canShare && (
                <Button
                  label={t(isReady ? 'exporting.exportAgain' : 'common.retry')}
                  onPress={startExport}
                />
              )}
            </ButtonRow>
          )}
        </>
      ) : (
        <ProgressRow {...state} onCancel={closeExport} />
      )}
    </ActionBar>
  );
}
