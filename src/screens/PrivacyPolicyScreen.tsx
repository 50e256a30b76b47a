import {useTranslation} from 'react-i18next';
import {AppText} from '../components/common/AppText';
import {Card} from '../components/common/Card';
import {Grid} from '../components/common/Grid';
import {Screen, ScreenContent} from '../components/common/Screen';
import {ScreenHeader} from '../components/common/ScreenHeader';
import {Section} from '../components/common/Section';
import {layout} from '../styles/layout';

export function PrivacyPolicyScreen({onBack}: {onBack(): void}) {
  const {t} = useTranslation();
  const {summary, ...sections} = t('privacy.sections', {returnObjects: true});

  const renderSection = ({title, text}: typeof summary) => (
    <Card key={title} style={layout.grow}>
      <Section title={title}>
        <AppText selectable color="textSecondary">
          {text}
        </AppText>
      </Section>
    </Card>
  );

  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} onBack={onBack} />
      <ScreenContent tabIndex={0}>
        {renderSection(summary)}
        <Grid>{Object.values(sections).map(renderSection)}</Grid>
      </ScreenContent>
    </Screen>
  );
}
