import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../../contexts/TodayContext';
import type {TimelineSelection} from '../../types/timeline';
import {joinDetails} from '../../utils/joinDetails';
import {Notice} from '../common/Notice';

interface SelectionBannerProps {
  selection: TimelineSelection;
  onRemove(): void;
}

export function SelectionBanner({selection, onRemove}: SelectionBannerProps) {
  const {t} = useTranslation();
  const {formatDateRange} = useDateFormat();
  const {category, dateRange, kind, status} = selection;
  return (
    <Notice
      isBanner
      tone="accent"
      icon="filter"
      message={joinDetails(
        category && t(`categories.${category}`),
        dateRange && formatDateRange(dateRange),
        kind && t(`expense.kinds.${kind}`),
        status && t(`expense.statuses.${status}`),
      )}
      action={{label: t('timeline.removeFilter'), onPress: onRemove}}
    />
  );
}
