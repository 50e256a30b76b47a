import {useEffect, useState} from 'react';
import type {DraftItem, ThreadItem} from '../../types/thread';

/**
 * The draft whose form is open. A share or a sync can push it out of the loaded pages; its last version then keeps the
 * form open while earlier pages are loaded. `items` is oldest first.
 */
export function useEditedDraft(
  items: readonly ThreadItem[] | undefined,
  onLoadEarlier: () => void,
) {
  const [lastVersion, setEditedDraft] = useState<DraftItem>();
  const isUnloaded =
    lastVersion !== undefined &&
    lastVersion.createdAt < (items?.[0]?.createdAt ?? '');
  const item = isUnloaded
    ? lastVersion
    : items?.find(({id}) => id === lastVersion?.id);
  const editedDraft = item?.type === 'draft' ? item : undefined;
  if (editedDraft !== lastVersion) {
    setEditedDraft(editedDraft);
  }

  useEffect(() => {
    if (isUnloaded) {
      onLoadEarlier();
    }
  }, [isUnloaded, items, onLoadEarlier]);

  return [editedDraft, setEditedDraft] as const;
}
