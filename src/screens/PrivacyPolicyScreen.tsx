import {useTranslation} from 'react-i18next';
import {AppText} from '../components/common/AppText';
import {Screen, ScreenContent} from '../components/common/Screen';
import {ScreenHeader} from '../components/common/ScreenHeader';
import {Section} from '../components/common/Section';

export function PrivacyPolicyScreen({onBack}: {onBack(): void}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} onBack={onBack} />
      <ScreenContent tabIndex={0}>
        {Object.values(t('privacy.sections', {returnObjects: true})).map(
          ({title, text}) => (
            <Section key={title} title={title}>
              <AppText selectable color="textSecondary">
                {text}
              </AppText>
            </Section>
          ),
        )}
      </ScreenContent>
    </Screen>
  );
}
