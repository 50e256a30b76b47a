import {formatUtcOffset} from '@tallygoose/core';
import {Image} from 'expo-image';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDateFormat} from '../../contexts/TodayContext';
import {radii, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/useTheme';
import type {AiDisclosure} from '../../types/aiBoost';
import {AppText} from '../common/AppText';
import {Dialog} from '../common/Dialog';

const TEXT_ITEMS = ['text', 'time', 'recognizedText'] as const;

interface AiDisclosureDialogProps {
  disclosure: AiDisclosure;
  needsSignIn: boolean;
  onSend(): unknown;
  onCancel(): void;
}

export function AiDisclosureDialog({
  disclosure: {content, image},
  needsSignIn,
  onSend,
  onCancel,
}: AiDisclosureDialogProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDateTime} = useDateFormat();
  const {sentAt, utcOffsetMinutes} = content;
  const texts = {
    time: t('expenseDetail.timeWithOffset', {
      time: formatDateTime(sentAt, utcOffsetMinutes),
      offset: formatUtcOffset(utcOffsetMinutes),
    }),
    ...content,
  };
  return (
    <Dialog
      title={t('aiBoost.disclosure.title')}
      confirmLabel={t('chat.send')}
      onConfirm={onSend}
      onCancel={onCancel}>
      <AppText variant="detail" color="textSecondary">
        {t('aiBoost.disclosure.message')}
      </AppText>
      {needsSignIn && (
        <AppText variant="detail" color="textSecondary">
          {t('aiBoost.disclosure.signIn')}
        </AppText>
      )}
      {image && (
        <DisclosedItem label={t('aiBoost.disclosure.image')}>
          <Image
            accessibilityLabel={t('aiBoost.disclosure.image')}
            source={image.uri}
            cachePolicy="none"
            contentFit="contain"
            style={styles.image}
          />
        </DisclosedItem>
      )}
      {TEXT_ITEMS.map(
        name =>
          texts[name] !== undefined && (
            <DisclosedItem key={name} label={t(`aiBoost.disclosure.${name}`)}>
              <AppText variant="detail">{texts[name]}</AppText>
            </DisclosedItem>
          ),
      )}
    </Dialog>
  );
}

function DisclosedItem({label, children}: PropsWithChildren<{label: string}>) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} tabIndex={0} style={styles.item}>
      <AppText variant="overline" color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  item: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  image: {height: 200},
}));
