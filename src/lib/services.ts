import {
  type ChronographController,
  createChronographController,
} from './chronograph/chronograph-controller';
import type { Dependencies } from './dependencies';
import { createStore } from './store/create-store';
import { deviceConnected } from './store/paired-devices-slice';
import { shotsMissed } from './store/recording-slice';
import { recordReading } from './store/shot-thunks';
import { loadStorage } from './store/storage-thunks';
import type { AppStore } from './store/types';
import { type CloudService, createCloudService } from './sync/cloud-service';

/** The long-lived objects of the app. They run outside React, so no screen has to be open. */
export interface Services {
  dependencies: Dependencies;
  store: AppStore;
  chronographController: ChronographController;
  /** Null in a build without a server address or a Google client id. */
  cloudService: CloudService | null;
  dispose(): void;
}

/** Connects the services to each other and starts loading the log. */
export function createServices(dependencies: Dependencies): Services {
  const store = createStore(dependencies);
  const chronographController = createChronographController(dependencies);
  chronographController.onReading((reading) => store.dispatch(recordReading(reading)));
  chronographController.onMissedShots((shotCount) => store.dispatch(shotsMissed(shotCount)));
  chronographController.onConnected(({ id, name, model }) => {
    const lastConnectedAt = dependencies.getCurrentTimeMs();
    store.dispatch(deviceConnected({ id, name, model, lastConnectedAt }));
  });
  const { cloud, appLifecycle } = dependencies;
  const cloudService = cloud && createCloudService(store, cloud, appLifecycle);
  void store.dispatch(loadStorage());
  return {
    dependencies,
    store,
    chronographController,
    cloudService,
    dispose() {
      cloudService?.dispose();
      chronographController.dispose();
    },
  };
}
