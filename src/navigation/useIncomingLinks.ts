import {useNavigation} from '@react-navigation/native';
import {findInviteToken} from '@tallygoose/core/protocol';
import {useEffect} from 'react';
import {Linking} from 'react-native';
import {useConsumeLaunchUrl} from '../contexts/LaunchUrlContext';

const CHAT_LINK_PATTERN = /\/chat\/([\da-f-]{36})$/;

/** Opens the screen that a widget or an invite links to. */
export function useIncomingLinks(): void {
  const navigation = useNavigation();
  const consumeLaunchUrl = useConsumeLaunchUrl();
  useEffect(() => {
    function openLink(url: string) {
      const ledgerId = CHAT_LINK_PATTERN.exec(url)?.[1];
      if (ledgerId) {
        navigation.navigate('Ledger', {ledgerId, screen: 'Chat'}, {pop: true});
      } else if (findInviteToken(url)) {
        navigation.navigate('Join', {link: url});
      }
    }
    consumeLaunchUrl().then(url => url && openLink(url));
    const subscription = Linking.addEventListener('url', ({url}) =>
      openLink(url),
    );
    return () => subscription.remove();
  }, [navigation, consumeLaunchUrl]);
}
