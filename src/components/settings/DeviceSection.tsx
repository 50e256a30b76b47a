import {useTranslation} from 'react-i18next';
import {useLedgers} from '../../contexts/LedgerContext';
import {getLedgerOptions} from '../../i18n/labels';
import {OptionRow} from '../common/OptionRow';
import {ListSection} from '../common/Section';
import {SwitchRow} from '../common/SwitchRow';

interface DeviceSectionProps {
  isAppLockOn: boolean;
  widgetLedgerId: string | null;
  onChangeAppLock(isOn: boolean): unknown;
  onChangeWidgetLedger(ledgerId: string | null): void;
}

export function DeviceSection({
  isAppLockOn,
  widgetLedgerId,
  onChangeAppLock,
  onChangeWidgetLedger,
}: DeviceSectionProps) {
  const {t} = useTranslation();
  const ledgers = useLedgers();
  return (
    <ListSection title={t('settings.device')} footnote={t('widgets.hint')}>
      <SwitchRow
        icon="lock"
        title={t('appLock.title')}
        subtitle={t('appLock.description')}
        isOn={isAppLockOn}
        onChange={onChangeAppLock}
      />
      <OptionRow
        icon="layout"
        title={t('widgets.ledger')}
        options={[
          {value: null, label: t('widgets.lastOpened')},
          ...getLedgerOptions(ledgers),
        ]}
        value={ledgers.find(({id}) => id === widgetLedgerId)?.id ?? null}
        onSelect={onChangeWidgetLedger}
      />
    </ListSection>
  );
}
