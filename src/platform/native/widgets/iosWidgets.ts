import {ExtensionStorage} from '@bacons/apple-targets';
import type {HomeScreenWidgets} from '../../widgets';

/** targets/widget/WidgetSnapshot.swift reads this key from the App Group's user defaults. */
const SNAPSHOT_KEY = 'widgetSnapshot';

export function createIosWidgets(appGroupId: string): HomeScreenWidgets {
  const storage = new ExtensionStorage(appGroupId);
  return {
    async publishSnapshot(snapshot) {
      if (snapshot) {
        storage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
      } else {
        storage.remove(SNAPSHOT_KEY);
      }
      ExtensionStorage.reloadWidget();
    },
  };
}
