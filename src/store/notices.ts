import {createAction} from '@reduxjs/toolkit';
import type {LocalizedMessage} from '../utils/userError';

/** Shows a toast from outside the component tree. */
export const showNotice = createAction<LocalizedMessage>('notices/show');
