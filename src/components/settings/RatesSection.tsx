import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../../contexts/TodayContext';
import type {RateStatus} from '../../types/rates';
import {IconButton} from '../common/IconButton';
import {ListRow} from '../common/ListRow';
import {ListSection} from '../common/Section';

interface RatesSectionProps {
  status: RateStatus;
  onRefresh(): unknown;
}

export function RatesSection({
  status: {rateDate, isCurrent, isFetching},
  onRefresh,
}: RatesSectionProps) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const description = rateDate
    ? t(isCurrent ? 'rates.current' : 'rates.fromDate', {
        date: formatDate(rateDate),
      })
    : t('rates.missing');
  return (
    <ListSection footnote={t('rates.source')}>
      <ListRow
        icon="trending-up"
        title={t('rates.title')}
        subtitle={isFetching ? t('rates.updating') : description}
        trailing={
          <IconButton
            icon="refresh-cw"
            color="accent"
            label={t('rates.refresh')}
            disabled={isFetching}
            onPress={onRefresh}
          />
        }
      />
    </ListSection>
  );
}
