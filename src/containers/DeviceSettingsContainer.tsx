import {useTranslation} from 'react-i18next';
import {DeviceSection} from '../components/settings/DeviceSection';
import {usePlatform} from '../contexts/PlatformContext';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {showNotice} from '../store/notices';
import {updateSettings} from '../store/settingsSlice';

export function DeviceSettingsContainer() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {deviceAuthentication} = usePlatform();
  const settings = useAppSelector(state => state.settings);

  async function changeAppLock(isAppLockOn: boolean) {
    const outcome = await deviceAuthentication.authenticateOwner(
      t('appLock.title'),
    );
    if (
      outcome === 'authenticated' ||
      (outcome === 'unavailable' && !isAppLockOn)
    ) {
      dispatch(updateSettings({isAppLockOn}));
    } else if (outcome === 'unavailable') {
      dispatch(showNotice({key: 'appLock.unavailable'}));
    }
  }

  return (
    <DeviceSection
      isAppLockOn={settings.isAppLockOn}
      widgetLedgerId={settings.widgetLedgerId}
      onChangeAppLock={changeAppLock}
      onChangeWidgetLedger={widgetLedgerId =>
        dispatch(updateSettings({widgetLedgerId}))
      }
    />
  );
}
