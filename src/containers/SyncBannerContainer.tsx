import {useNavigation} from '@react-navigation/native';
import {GIGABYTE, LIMITS} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {Notice, type NoticeProps} from '../components/common/Notice';
import {useLedgers} from '../contexts/LedgerContext';
import {useSignInMutation} from '../store/accountEndpoints';
import {useAppSelector} from '../store/hooks';
import {
  useGetSyncBacklogQuery,
  useSyncNowMutation,
} from '../store/syncEndpoints';
import {ellipsizeText} from '../utils/ellipsizeText';

const MAX_LEDGER_NAME_LENGTH = 24;

const PROBLEM_ICONS = {
  needs_update: 'download',
  storage_failed: 'hard-drive',
} as const;

/** Returns the most urgent state of sync that needs the user's attention. Being offline is not one. */
function useSyncNotice(): NoticeProps | undefined {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const ledgers = useLedgers();
  const {isSyncEnabled, needsSignIn} = useAppSelector(state => state.account);
  const problem = useAppSelector(state => state.sync.problem);
  const progress = useAppSelector(state => state.sync.progress);
  const {data: backlog} = useGetSyncBacklogQuery(undefined, {
    skip: !isSyncEnabled,
  });
  const [signIn] = useSignInMutation();
  const [syncNow, {isLoading: isRetrying}] = useSyncNowMutation();

  if (!isSyncEnabled) {
    return undefined;
  }
  if (needsSignIn) {
    return {
      icon: 'cloud-off',
      message: t('syncStatus.banners.needs_sign_in'),
      action: {label: t('account.signIn'), onPress: () => signIn('sync')},
    };
  }
  if (problem === 'needs_update' || problem === 'storage_failed') {
    return {
      icon: PROBLEM_ICONS[problem],
      message: t(`syncStatus.banners.${problem}`),
    };
  }
  if (backlog?.unsentChangeCount) {
    return {
      message: t('unsentChanges.banner', {count: backlog.unsentChangeCount}),
      action: {
        label: t('unsentChanges.review'),
        onPress: () => navigation.navigate('UnsentChanges'),
      },
    };
  }
  if (progress) {
    return {
      isBusy: true,
      tone: 'accent',
      message: t('syncStatus.progress', {...progress}),
    };
  }
  const ledgerProblem = backlog?.ledgerProblems[0];
  if (!ledgerProblem) {
    return undefined;
  }
  const ledger = ledgers.find(({id}) => id === ledgerProblem.ledgerId);
  const isOwnQuota =
    ledgerProblem.problem === 'storage_limit' && ledger?.role === 'owner';
  return {
    icon: 'cloud-off',
    message: t(
      `syncStatus.ledgerProblems.${isOwnQuota ? 'own_storage_limit' : ledgerProblem.problem}`,
      {
        name: ellipsizeText(ledger?.name ?? '', MAX_LEDGER_NAME_LENGTH),
        limit: LIMITS.ledgersPerAccount,
        gigabytes: ledgerProblem.quotaBytes / GIGABYTE,
      },
    ),
    isBusy: isRetrying,
    action: isOwnQuota
      ? {label: t('common.retry'), onPress: () => syncNow()}
      : undefined,
  };
}

export function SyncBannerContainer() {
  const notice = useSyncNotice();
  return notice && <Notice isInHeader {...notice} />;
}
