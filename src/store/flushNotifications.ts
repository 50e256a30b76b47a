import {createAction} from '@reduxjs/toolkit';

/** The store reports RTK Query's changes at the next frame. Like any other action, this makes it report them at once. */
export const flushNotifications = createAction('store/flushNotifications');
