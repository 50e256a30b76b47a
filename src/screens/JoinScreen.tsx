import {LIMITS, type Role} from '@tallygoose/core';
import type {InvitePreview} from '@tallygoose/core/protocol';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/common/AppText';
import {Badge} from '../components/common/Badge';
import {Button} from '../components/common/Button';
import {Card} from '../components/common/Card';
import {IconCircle} from '../components/common/IconCircle';
import {Notice} from '../components/common/Notice';
import {
  QueryErrorNotice,
  type QueryStatus,
} from '../components/common/QueryState';
import {Screen, ScreenContent} from '../components/common/Screen';
import {ScreenHeader} from '../components/common/ScreenHeader';
import {TextField} from '../components/common/TextField';
import {sizes, spacing} from '../styles/theme';
import {getQueryErrorMessage} from '../utils/userError';

interface JoinScreenProps {
  link: string;
  preview: InvitePreview | undefined;
  /** Defined if the user is a member already. An invite does not change it. */
  currentRole: Role | undefined;
  previewQuery: QueryStatus & {isFetching: boolean};
  isJoining: boolean;
  onChangeLink(link: string): void;
  onJoin(): unknown;
  onBack(): void;
}

const MEMBER_HINTS = {
  owner: 'sharing.join.ownInviteHint',
  editor: 'sharing.join.roleUnchangedHint',
  viewer: 'sharing.join.roleUnchangedHint',
} as const;

const isInviteUnusable = ({error}: QueryStatus) =>
  getQueryErrorMessage(error)?.key.startsWith('sync.errors.invite');

export function JoinScreen({
  link,
  preview,
  currentRole,
  previewQuery,
  isJoining,
  onChangeLink,
  onJoin,
  onBack,
}: JoinScreenProps) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('sharing.join.title')} onBack={onBack} hasBanner />
      <ScreenContent contentContainerStyle={styles.content}>
        {preview ? (
          <>
            <Card style={styles.preview}>
              <IconCircle icon="users" size={64} />
              <AppText color="textSecondary" align="center">
                {currentRole
                  ? t('sharing.join.alreadyMember')
                  : t('sharing.join.invitedBy', {
                      name: preview.inviterName || t('ledgers.roles.owner'),
                    })}
              </AppText>
              <AppText role="heading" variant="title" align="center">
                {preview.ledgerName}
              </AppText>
              <Badge
                tone="accent"
                label={t(`ledgers.roles.${currentRole ?? preview.role}`)}
              />
              <AppText variant="detail" color="textSecondary" align="center">
                {t(
                  currentRole
                    ? MEMBER_HINTS[currentRole]
                    : `sharing.roleDescriptions.${preview.role}`,
                )}
              </AppText>
            </Card>
            <Button
              label={t(
                currentRole ? 'sharing.join.open' : 'sharing.join.action',
              )}
              isBusy={isJoining}
              onPress={onJoin}
            />
          </>
        ) : (
          <Card>
            <View style={styles.preview}>
              <IconCircle icon="link" size={64} />
              <AppText color="textSecondary" align="center">
                {t('sharing.join.hint')}
              </AppText>
            </View>
            <TextField
              autoFocus={link === ''}
              autoCapitalize="none"
              autoCorrect={false}
              inputMode="url"
              label={t('sharing.join.link')}
              placeholder={t('sharing.join.placeholder')}
              maxLength={LIMITS.messageLength}
              value={link}
              onChangeText={onChangeLink}
            />
            {previewQuery.isFetching && (
              <Notice isBusy tone="accent" message={t('common.loading')} />
            )}
            {previewQuery.isError && (
              <QueryErrorNotice
                query={previewQuery}
                canRetry={!isInviteUnusable(previewQuery)}
              />
            )}
          </Card>
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {maxWidth: sizes.maxModalWidth},
  preview: {alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl},
});
