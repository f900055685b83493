import type { Log } from '../src/lib/model/log';
import type { Settings } from '../src/lib/model/settings';
import { commitLogChange } from '../src/lib/store/commit-log-change';
import {
  languageChanged,
  selectSettings,
  speechEnabledChanged,
  themeChanged,
  unitsChanged,
} from '../src/lib/store/settings-slice';
import { selectLoadStatus } from '../src/lib/store/storage-slice';
import { flushWrites } from '../src/lib/store/storage-thunks';
import type { AppStore, RootState } from '../src/lib/store/types';
import { createLargeSampleLog, createSampleLog } from './sample-log';

/** Each change waits for the storage to load, and resolves after it is written. */
export interface AppControls {
  storeLog(log: Partial<Log>): Promise<void>;
  loadSampleLog(): Promise<void>;
  loadLargeSampleLog(): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  getState(): RootState;
}

function waitUntilLoaded(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(resolveIfLoaded);
    function resolveIfLoaded(): void {
      if (selectLoadStatus(store.getState()) !== 'loaded') return;
      unsubscribe();
      resolve();
    }
    resolveIfLoaded();
  });
}

export function createAppControls(store: AppStore): AppControls {
  async function storeLog(log: Partial<Log>): Promise<void> {
    await waitUntilLoaded(store);
    store.dispatch(commitLogChange({ saved: log }));
    await store.dispatch(flushWrites());
  }

  return {
    storeLog,
    loadSampleLog: () => storeLog(createSampleLog()),
    loadLargeSampleLog: () => storeLog(createLargeSampleLog()),
    async updateSettings(changes) {
      await waitUntilLoaded(store);
      const settings = { ...selectSettings(store.getState()), ...changes };
      store.dispatch(themeChanged(settings.theme));
      store.dispatch(unitsChanged(settings.units));
      store.dispatch(languageChanged(settings.language));
      store.dispatch(speechEnabledChanged(settings.isSpeechEnabled));
      await store.dispatch(flushWrites());
    },
    getState: store.getState,
  };
}
