import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../../contexts/TodayContext';
import type {RateStatus} from '../../types/rates';
import {Notice} from '../common/Notice';

/** Without any RateSet there is no banner: the draft asks for the rate. */
export function RatesBanner({status}: {status: RateStatus}) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  if (status.isCurrent || status.isFetching || status.rateDate === null) {
    return null;
  }
  return (
    <Notice
      isBanner
      icon="clock"
      message={t('rates.fromDate', {date: formatDate(status.rateDate)})}
    />
  );
}
