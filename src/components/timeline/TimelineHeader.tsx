import {useTranslation} from 'react-i18next';
import {useLedgers} from '../../contexts/LedgerContext';
import {getLedgerOptions} from '../../i18n/labels';
import type {TimelineView} from '../../types/timeline';
import {HeaderButton} from '../common/ScreenHeader';
import {LedgerSelectorHeader} from '../ledger/LedgerSelectorHeader';
import {SearchField} from './SearchField';

interface TimelineHeaderProps {
  view: TimelineView;
  onChangeView(changes: Partial<TimelineView>): void;
  onExport(): void;
}

export function TimelineHeader({
  view,
  onChangeView,
  onExport,
}: TimelineHeaderProps) {
  const {t} = useTranslation();
  const ledgers = useLedgers();
  const isSearching = view.searchText !== undefined;
  const ledgerOptions = [
    {value: null, label: t('timeline.allLedgers')},
    ...getLedgerOptions(ledgers),
  ];
  return (
    <LedgerSelectorHeader
      title={t('common.tabs.Timeline')}
      subtitle={view.isFamily ? t('timeline.sharedLedgers') : undefined}
      options={ledgerOptions}
      value={view.isFamily ? undefined : view.ledgerId}
      onSelect={ledgerId => onChangeView({ledgerId, isFamily: undefined})}
      actions={
        <>
          <HeaderButton
            icon="share"
            label={t('exporting.exportWorkbook')}
            onPress={onExport}
          />
          <HeaderButton
            icon={isSearching ? 'x' : 'search'}
            label={t(`timeline.search.${isSearching ? 'close' : 'label'}`)}
            onPress={() =>
              onChangeView({searchText: isSearching ? undefined : ''})
            }
          />
        </>
      }>
      {isSearching && (
        <SearchField onSearch={searchText => onChangeView({searchText})} />
      )}
    </LedgerSelectorHeader>
  );
}
