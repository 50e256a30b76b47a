import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLedgers} from '../../contexts/LedgerContext';
import type {TimelineView} from '../../types/timeline';
import {OptionSheet} from '../common/OptionSheet';
import {HeaderButton} from '../common/ScreenHeader';
import {LedgerHeader} from '../ledger/LedgerHeader';
import {SearchField} from './SearchField';

interface TimelineHeaderProps {
  view: TimelineView;
  onChangeView(changes: Partial<TimelineView>): void;
}

export function TimelineHeader({view, onChangeView}: TimelineHeaderProps) {
  const {t} = useTranslation();
  const ledgers = useLedgers();
  const [isChoosingLedger, setIsChoosingLedger] = useState(false);
  const isSearching = view.searchText !== undefined;
  const ledgerOptions = [
    {value: null, label: t('timeline.allLedgers')},
    ...ledgers.map(({id, name}) => ({value: id, label: name})),
  ];
  return (
    <>
      <LedgerHeader
        title={t('common.tabs.Timeline')}
        subtitle={
          view.isFamily
            ? t('timeline.sharedLedgers')
            : ledgerOptions.find(({value}) => value === view.ledgerId)?.label
        }
        onPressSubtitle={() => setIsChoosingLedger(true)}
        actions={
          <HeaderButton
            icon={isSearching ? 'x' : 'search'}
            label={t(`timeline.search.${isSearching ? 'close' : 'label'}`)}
            onPress={() =>
              onChangeView({searchText: isSearching ? undefined : ''})
            }
          />
        }>
        {isSearching && (
          <SearchField onSearch={searchText => onChangeView({searchText})} />
        )}
      </LedgerHeader>
      {isChoosingLedger && (
        <OptionSheet
          title={t('timeline.chooseLedger')}
          options={ledgerOptions}
          value={view.isFamily ? undefined : view.ledgerId}
          onSelect={ledgerId => onChangeView({ledgerId, isFamily: undefined})}
          onClose={() => setIsChoosingLedger(false)}
        />
      )}
    </>
  );
}
