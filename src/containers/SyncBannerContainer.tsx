import {useNavigation} from '@react-navigation/native';
import {GIGABYTE, LIMITS} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {Notice} from '../components/common/Notice';
import {useLedgers} from '../contexts/LedgerContext';
import {useSignInMutation} from '../store/accountEndpoints';
import {useAppSelector} from '../store/hooks';
import {useGetSyncBacklogQuery} from '../store/syncEndpoints';

/** Shows the most urgent state of sync that needs the user's attention. Being offline is not one. */
export function SyncBannerContainer() {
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

  if (!isSyncEnabled) {
    return null;
  }
  if (needsSignIn) {
    const action = {label: t('account.signIn'), onPress: () => signIn('sync')};
    return (
      <Notice
        message={t('syncStatus.problems.needs_sign_in')}
        action={action}
      />
    );
  }
  if (problem === 'needs_update' || problem === 'storage_failed') {
    return <Notice message={t(`syncStatus.problems.${problem}`)} />;
  }
  if (backlog?.unsentChangeCount) {
    const action = {
      label: t('unsentChanges.review'),
      onPress: () => navigation.navigate('UnsentChanges'),
    };
    return (
      <Notice
        message={t('unsentChanges.banner', {count: backlog.unsentChangeCount})}
        action={action}
      />
    );
  }
  if (progress) {
    return (
      <Notice
        isBusy
        tone="accent"
        message={t('syncStatus.progress', {...progress})}
      />
    );
  }
  const ledgerProblem = backlog?.ledgerProblems[0];
  const name = ledgers.find(({id}) => id === ledgerProblem?.ledgerId)?.name;
  return (
    ledgerProblem && (
      <Notice
        message={t(`syncStatus.ledgerProblems.${ledgerProblem.problem}`, {
          name,
          limit: LIMITS.ledgersPerAccount,
          gigabytes: ledgerProblem.quotaBytes / GIGABYTE,
        })}
      />
    )
  );
}
