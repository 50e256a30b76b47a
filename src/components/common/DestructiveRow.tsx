import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from './Dialog';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';

interface DestructiveRowProps {
  icon: IconName;
  title: string;
  confirmation: {title: string; message: string; confirmLabel: string};
  onConfirm(): unknown;
}

/** A row whose action runs after a confirmation, which stays open until the action has finished. */
export function DestructiveRow({
  confirmation,
  onConfirm,
  ...rowProps
}: DestructiveRowProps) {
  const {t} = useTranslation();
  const [step, setStep] = useState<'confirming' | 'running'>();

  async function runAction() {
    setStep('running');
    await onConfirm();
    setStep(undefined);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        isDestructive
        onPress={() => setStep('confirming')}
      />
      {step && (
        <Dialog
          {...confirmation}
          confirmVariant="destructive"
          // A running action cannot be cancelled.
          cancelLabel={step === 'running' ? t('common.close') : undefined}
          isBusy={step === 'running'}
          onConfirm={runAction}
          onCancel={() => setStep(undefined)}
        />
      )}
    </>
  );
}
