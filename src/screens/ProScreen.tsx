import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../components/common/AppText';
import {Button} from '../components/common/Button';
import {Card} from '../components/common/Card';
import {Columns} from '../components/common/Columns';
import {ListRow} from '../components/common/ListRow';
import {Logo} from '../components/common/Logo';
import {Notice} from '../components/common/Notice';
import {
  QueryErrorNotice,
  type QueryStatus,
} from '../components/common/QueryState';
import {Screen, ScreenContent} from '../components/common/Screen';
import {ScreenHeader} from '../components/common/ScreenHeader';
import {ListSection} from '../components/common/Section';
import {SwitchRow} from '../components/common/SwitchRow';
import {ProBadge} from '../components/pro/ProBadge';
import type {PurchaseResult} from '../platform/billing';
import {layout} from '../styles/layout';
import {spacing} from '../styles/theme';
import {createThemedStyles} from '../styles/useTheme';

const BENEFITS = [
  {name: 'recognition', icon: 'zap'},
  {name: 'consent', icon: 'eye'},
  {name: 'payment', icon: 'check-circle'},
] as const;

interface ProScreenProps {
  isPro: boolean;
  aiBoost: boolean;
  price: string | undefined;
  priceQuery: QueryStatus;
  /** Of the last purchase or restore. */
  outcome: PurchaseResult['status'] | 'notOwned' | undefined;
  isBusy: boolean;
  onPurchase(): unknown;
  onRestore(): unknown;
  onChangeAiBoost(isOn: boolean): void;
  onBack(): void;
}

export function ProScreen({
  isPro,
  aiBoost,
  price,
  priceQuery,
  outcome,
  isBusy,
  onPurchase,
  onRestore,
  onChangeAiBoost,
  onBack,
}: ProScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Screen>
      <ScreenHeader title={t('pro.title')} onBack={onBack} />
      <ScreenContent>
        <Columns>
          <Card style={styles.introduction}>
            <Logo size={72} />
            <ProBadge />
            <AppText role="heading" variant="heading" align="center">
              {t('pro.headline')}
            </AppText>
          </Card>
          <>
            <ListSection footnote={t('pro.freeFeatures')}>
              {BENEFITS.map(({name, icon}) => (
                <ListRow
                  key={name}
                  icon={icon}
                  title={t(`pro.benefits.${name}.title`)}
                  subtitle={t(`pro.benefits.${name}.description`)}
                />
              ))}
            </ListSection>
            {isPro ? (
              <>
                <Notice
                  tone="success"
                  icon="check-circle"
                  message={t('pro.owned')}
                />
                <ListSection footnote={t('aiBoost.settingHint')}>
                  <SwitchRow
                    icon="zap"
                    title={t('aiBoost.title')}
                    isOn={aiBoost}
                    onChange={onChangeAiBoost}
                  />
                </ListSection>
                <Button label={t('common.done')} onPress={onBack} />
              </>
            ) : (
              <View aria-live="polite" style={layout.stack}>
                {outcome && outcome !== 'purchased' && (
                  <Notice
                    tone={outcome === 'failed' ? 'danger' : 'accent'}
                    icon="info"
                    message={t(`pro.outcomes.${outcome}`)}
                  />
                )}
                {priceQuery.isError ? (
                  <QueryErrorNotice query={priceQuery} />
                ) : (
                  <Button
                    label={
                      price ? t('pro.purchase', {price}) : t('common.loading')
                    }
                    isBusy={isBusy || !price}
                    onPress={onPurchase}
                  />
                )}
                <Button
                  variant="plain"
                  label={t('pro.restore')}
                  disabled={isBusy}
                  onPress={onRestore}
                />
              </View>
            )}
          </>
        </Columns>
      </ScreenContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    backgroundColor: colors.accentTint,
  },
}));
