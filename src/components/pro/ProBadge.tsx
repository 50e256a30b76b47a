import {useTranslation} from 'react-i18next';
import {Badge} from '../common/Badge';

export function ProBadge() {
  const {t} = useTranslation();
  return <Badge tone="warning" label={t('pro.badge')} />;
}
