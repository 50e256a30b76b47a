import {type ComponentProps, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Option} from '../../types/option';
import {OptionSheet} from '../common/OptionSheet';
import {LedgerHeader} from './LedgerHeader';

interface LedgerSelectorHeaderProps extends ComponentProps<
  typeof LedgerHeader
> {
  /** Null stands for several ledgers. */
  options: Option<string | null>[];
  value: string | null | undefined;
  onSelect(ledgerId: string | null): void;
}

/** A tab's header whose subtitle chooses the ledgers that the tab shows. */
export function LedgerSelectorHeader({
  options,
  value,
  subtitle,
  onSelect,
  ...headerProps
}: LedgerSelectorHeaderProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LedgerHeader
        {...headerProps}
        subtitle={
          subtitle ?? options.find(option => option.value === value)?.label
        }
        onPressSubtitle={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('timeline.chooseLedger')}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
