import {addListener} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {useAppDispatch} from '../store/hooks';
import {isDataChange} from '../store/isDataChange';
import {runAttachmentQueues} from '../store/runAttachmentQueues';

/** Runs the queues at the start, which resumes interrupted work, and after each write. */
export function useAttachmentQueues(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const runQueues = () => dispatch(runAttachmentQueues);
    runQueues();
    return dispatch(addListener({predicate: isDataChange, effect: runQueues}));
  }, [dispatch]);
}
