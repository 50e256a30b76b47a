import {addListener} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../contexts/ToastContext';
import {translateMessage} from '../i18n/labels';
import {useAppDispatch} from '../store/hooks';
import {showNotice} from '../store/notices';

/** Shows each `showNotice` action as a toast. */
export function useStoreNotices(): void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: showNotice,
          effect: ({payload}) =>
            showToast({message: translateMessage(t, payload)}),
        }),
      ),
    [dispatch, showToast, t],
  );
}
