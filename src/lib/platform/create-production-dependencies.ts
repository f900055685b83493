import type { Dependencies } from '../dependencies';
import { createBleChronograph } from './ble-chronograph';
import { createBluetoothAccess } from './bluetooth-access';
import { type CloudConfig, createCloudDependencies } from './create-cloud-dependencies';
import { createDeviceDependencies } from './create-device-dependencies';

export function createProductionDependencies(cloudConfig: CloudConfig): Dependencies {
  return {
    ...createDeviceDependencies(),
    chronograph: createBleChronograph(),
    bluetoothAccess: createBluetoothAccess(),
    cloud: createCloudDependencies(cloudConfig),
  };
}
