import {useTranslation} from 'react-i18next';
import {ListRow} from '../common/ListRow';
import {ListSection} from '../common/Section';

export function AboutSection({
  onOpenPrivacyPolicy,
}: {
  onOpenPrivacyPolicy(): void;
}) {
  const {t} = useTranslation();
  return (
    <ListSection title={t('settings.about')} footnote={t('settings.credits')}>
      <ListRow
        icon="shield"
        title={t('privacy.title')}
        onPress={onOpenPrivacyPolicy}
      />
    </ListSection>
  );
}
