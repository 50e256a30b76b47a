import {useNavigation} from '@react-navigation/native';
import {PrivacyPolicyScreen} from '../screens/PrivacyPolicyScreen';

export function PrivacyPolicyContainer() {
  return <PrivacyPolicyScreen onBack={useNavigation().goBack} />;
}
