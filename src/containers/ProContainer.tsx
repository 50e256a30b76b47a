import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {ProScreen} from '../screens/ProScreen';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {useGetProPriceQuery, useObtainProMutation} from '../store/proEndpoints';
import {setEntitlement, updateSettings} from '../store/settingsSlice';

export function ProContainer() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(state => state.settings.isPro);
  const aiBoost = useAppSelector(state => state.settings.aiBoost);
  const priceQuery = useGetProPriceQuery(undefined, {skip: isPro});
  const [obtainPro, {data: outcome, isLoading, reset}] = useObtainProMutation();

  // Otherwise a refund shows the outcome from before the purchase completed.
  useEffect(() => {
    if (isPro) {
      reset();
    }
  }, [isPro, reset]);

  async function obtainEntitlement(method: 'purchase' | 'restore') {
    if ((await obtainPro(method)).data === 'purchased') {
      dispatch(setEntitlement(true));
    }
  }

  return (
    <ProScreen
      isPro={isPro}
      aiBoost={aiBoost}
      price={priceQuery.data}
      priceQuery={priceQuery}
      outcome={outcome}
      isBusy={isLoading}
      onPurchase={() => obtainEntitlement('purchase')}
      onRestore={() => obtainEntitlement('restore')}
      onChangeAiBoost={isOn => dispatch(updateSettings({aiBoost: isOn}))}
      onBack={navigation.goBack}
    />
  );
}
