import {startTransition, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../store/hooks';
import {parseExample} from '../store/parseExample';
import type {DraftItem} from '../types/thread';
import {scheduleBackgroundTasks} from '../utils/backgroundTasks';

/** Parses the example sentences in the background, so that the parser has built its tables before the first Send. */
export function useExampleDraft(ledgerId: string): DraftItem | undefined {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [exampleDraft, setExampleDraft] = useState<DraftItem>();
  useEffect(() => {
    const examples = Object.values(t('chat.examples', {returnObjects: true}));
    return scheduleBackgroundTasks(
      ...examples.map(text => () => {
        const [draft] = dispatch(parseExample(ledgerId, text));
        startTransition(() => setExampleDraft(previous => previous ?? draft));
      }),
    );
  }, [t, dispatch, ledgerId]);
  return exampleDraft;
}
