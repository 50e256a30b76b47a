import {Fragment, type PropsWithChildren, useEffect, useState} from 'react';
import {Provider} from 'react-redux';
import {usePlatform} from '../contexts/PlatformContext';
import {i18n} from '../i18n';
import {resolveLocale} from '../i18n/resolveLocale';
import type {PlatformServices} from '../platform';
import {DatabaseInUseError} from '../platform/sqlite';
import {StartFailureScreen} from '../screens/StartFailureScreen';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {runSyncClient} from '../store/runSyncClient';
import {type AppStore, openStore} from '../store/store';
import {type LocalizedMessage, UserError} from '../utils/userError';

/** Android mounts the app again whenever it re-creates the activity, and the database must be opened only once. */
const storesByPlatform = new WeakMap<PlatformServices, Promise<AppStore>>();

function getFailureKey(error: unknown): LocalizedMessage['key'] {
  if (error instanceof UserError) {
    return error.localizedMessage.key;
  }
  if (error instanceof DatabaseInUseError) {
    return 'errors.databaseInUse';
  }
  console.error('Opening the store failed', error);
  return 'errors.startFailed';
}

/** Runs sync, and remounts its children when a profile leaves with its account. Signing in leaves them mounted. */
function ProfileScope({
  children,
  onFailure,
}: PropsWithChildren<{onFailure(): void}>) {
  const dispatch = useAppDispatch();
  const profileGeneration = useAppSelector(
    state => state.account.profileGeneration,
  );
  const hasProfileFailed = useAppSelector(
    state => state.account.hasProfileFailed,
  );

  useEffect(() => {
    const stopSync = dispatch(runSyncClient);
    return () => {
      stopSync();
    };
  }, [dispatch]);

  useEffect(() => {
    if (hasProfileFailed) {
      onFailure();
    }
  }, [hasProfileFailed, onFailure]);

  return (
    !hasProfileFailed && <Fragment key={profileGeneration}>{children}</Fragment>
  );
}

/** Opens the store, and renders nothing until it is open. */
export function StoreContainer({
  children,
  onFailure,
}: PropsWithChildren<{onFailure?(): void}>) {
  const platform = usePlatform();
  const [store, setStore] = useState<AppStore>();
  const [failureKey, setFailureKey] = useState<LocalizedMessage['key']>();

  useEffect(() => {
    if (!store && !failureKey) {
      i18n.changeLanguage(resolveLocale(null, platform.languageTag));
      const opening = storesByPlatform.get(platform) ?? openStore(platform);
      storesByPlatform.set(platform, opening);
      opening.then(setStore, error => {
        storesByPlatform.delete(platform);
        setFailureKey(getFailureKey(error));
      });
    }
  }, [platform, store, failureKey]);

  useEffect(() => {
    if (failureKey) {
      onFailure?.();
    }
  }, [failureKey, onFailure]);

  function reopenStore() {
    storesByPlatform.delete(platform);
    setStore(undefined);
  }

  if (failureKey) {
    return (
      <StartFailureScreen
        failureKey={failureKey}
        onRetry={() => setFailureKey(undefined)}
      />
    );
  }
  return (
    store && (
      <Provider store={store}>
        <ProfileScope onFailure={reopenStore}>{children}</ProfileScope>
      </Provider>
    )
  );
}
