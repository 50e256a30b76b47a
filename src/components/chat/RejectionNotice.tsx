import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {describeRejection} from '../../i18n/describeRejection';
import type {ImportRejection} from '../../types/attachment';
import {AppText} from '../common/AppText';
import {Notice} from '../common/Notice';

interface RejectionNoticeProps {
  rejections: readonly ImportRejection[];
  onDismiss(): unknown;
}

/** Names the files that an import left out, and why. */
export function RejectionNotice({rejections, onDismiss}: RejectionNoticeProps) {
  const {t} = useTranslation();
  return (
    <View role="alert">
      <Notice
        tone="danger"
        message={t('chat.notAdded')}
        action={{label: t('chat.dismiss'), onPress: onDismiss}}>
        {rejections.map((rejection, index) => (
          <AppText key={index} variant="detail" color="danger">
            {describeRejection(t, rejection)}
          </AppText>
        ))}
      </Notice>
    </View>
  );
}
