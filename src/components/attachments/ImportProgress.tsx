import {useTranslation} from 'react-i18next';
import {useFileImports} from '../../contexts/FileImportContext';
import {Notice} from '../common/Notice';

interface ImportProgressProps {
  targetId: string;
  isBanner?: boolean;
}

/** Renders nothing unless files are being copied for `targetId`. */
export function ImportProgress({targetId, isBanner}: ImportProgressProps) {
  const {t} = useTranslation();
  const runningImport = useFileImports().find(
    fileImport => fileImport.targetId === targetId && fileImport.fileCount > 0,
  );
  return (
    runningImport && (
      <Notice
        isBusy
        isBanner={isBanner}
        tone="accent"
        message={t('attachments.importing', {
          number: runningImport.completedCount + 1,
          count: runningImport.fileCount,
        })}
        action={{
          label: t('common.cancel'),
          onPress: () => runningImport.controller.abort(),
        }}
      />
    )
  );
}
