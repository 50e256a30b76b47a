import {useNavigation} from '@react-navigation/native';
import {AboutSection} from '../components/settings/AboutSection';
import {GeneralSection} from '../components/settings/GeneralSection';
import {ProSection} from '../components/settings/ProSection';
import {RatesSection} from '../components/settings/RatesSection';
import {useRateStatus} from '../hooks/useRateStatus';
import {SettingsScreen} from '../screens/SettingsScreen';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {showNotice} from '../store/notices';
import {refreshRates} from '../store/ratesSlice';
import {updateSettings} from '../store/settingsSlice';
import {AccountActionsContainer} from './AccountActionsContainer';
import {AccountSettingsContainer} from './AccountSettingsContainer';
import {DeviceSettingsContainer} from './DeviceSettingsContainer';

export function SettingsContainer() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const rateStatus = useRateStatus();

  const forceRateRefresh = () =>
    dispatch(refreshRates({isForced: true}))
      .unwrap()
      .catch(() => dispatch(showNotice({key: 'rates.refreshFailed'})));

  return (
    <SettingsScreen onBack={navigation.goBack}>
      <>
        <AccountSettingsContainer />
        <GeneralSection
          locale={settings.locale}
          defaultCategory={settings.defaultCategory}
          onChangeLocale={locale => dispatch(updateSettings({locale}))}
          onChangeDefaultCategory={defaultCategory =>
            dispatch(updateSettings({defaultCategory}))
          }
        />
        <RatesSection status={rateStatus} onRefresh={forceRateRefresh} />
        <ProSection
          isPro={settings.isPro}
          aiBoost={settings.aiBoost}
          onOpenPro={() => navigation.navigate('Pro')}
          onChangeAiBoost={aiBoost => dispatch(updateSettings({aiBoost}))}
        />
      </>
      <>
        <DeviceSettingsContainer />
        <AboutSection
          onOpenPrivacyPolicy={() => navigation.navigate('PrivacyPolicy')}
        />
        <AccountActionsContainer />
      </>
    </SettingsScreen>
  );
}
