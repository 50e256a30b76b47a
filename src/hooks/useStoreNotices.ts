import {addListener, isFulfilled, isRejectedWithValue} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {type ToastContent, useShowToast} from '../contexts/ToastContext';
import {translateMessage} from '../i18n/labels';
import {useAppDispatch} from '../store/hooks';
import {showNotice} from '../store/notices';

const getEndpointName = ({meta}: {meta: {arg: unknown}}) =>
  (meta.arg as {endpointName?: string}).endpointName;

/** Shows each `showNotice` action as a toast. That of a failure ends when a retry succeeds, so nobody saves twice. */
export function useStoreNotices(): void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  useEffect(() => {
    let latestToast: ToastContent | undefined;
    const toastsByEndpoint = new Map<unknown, ToastContent | undefined>();
    return dispatch(
      addListener({
        predicate: action =>
          showNotice.match(action) ||
          isRejectedWithValue(action) ||
          (toastsByEndpoint.size > 0 && isFulfilled(action)),
        effect(action) {
          if (showNotice.match(action)) {
            latestToast = {message: translateMessage(t, action.payload)};
            showToast(latestToast);
          } else if (isRejectedWithValue(action)) {
            toastsByEndpoint.set(getEndpointName(action), latestToast);
          } else if (isFulfilled(action)) {
            const failureToast = toastsByEndpoint.get(getEndpointName(action));
            if (toastsByEndpoint.delete(getEndpointName(action))) {
              showToast(toast => (toast === failureToast ? null : toast));
            }
          }
        },
      }),
    );
  }, [dispatch, showToast, t]);
}
