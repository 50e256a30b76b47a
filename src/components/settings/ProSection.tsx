import {useTranslation} from 'react-i18next';
import {ListRow} from '../common/ListRow';
import {ListSection} from '../common/Section';
import {SwitchRow} from '../common/SwitchRow';
import {ProBadge} from '../pro/ProBadge';

interface ProSectionProps {
  isPro: boolean;
  aiBoost: boolean;
  onOpenPro(): void;
  onChangeAiBoost(isOn: boolean): void;
}

export function ProSection({
  isPro,
  aiBoost,
  onOpenPro,
  onChangeAiBoost,
}: ProSectionProps) {
  const {t} = useTranslation();
  return (
    <ListSection title={t('pro.section')} footnote={t('aiBoost.settingHint')}>
      <ListRow
        icon="star"
        title={t('pro.title')}
        value={t(isPro ? 'pro.active' : 'pro.upgrade')}
        onPress={onOpenPro}
      />
      <SwitchRow
        icon="zap"
        title={t('aiBoost.title')}
        badge={<ProBadge />}
        isOn={aiBoost}
        onChange={isPro ? onChangeAiBoost : onOpenPro}
      />
    </ListSection>
  );
}
