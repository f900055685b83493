import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PairedDevice } from '../model/paired-device';

export interface PairedDevicesState {
  /** The most recently connected device is first. */
  devices: PairedDevice[];
}

const initialState: PairedDevicesState = { devices: [] };

export const pairedDevicesSlice = createSlice({
  name: 'pairedDevices',
  initialState,
  reducers: {
    deviceConnected(state, { payload: device }: PayloadAction<PairedDevice>) {
      state.devices = [device, ...state.devices.filter(({ id }) => id !== device.id)];
    },
    deviceForgotten(state, { payload: deviceId }: PayloadAction<string>) {
      state.devices = state.devices.filter(({ id }) => id !== deviceId);
    },
  },
  selectors: {
    selectPairedDevices: (state) => state.devices,
    selectLastPairedDevice: (state) => state.devices[0],
  },
});

export const { deviceConnected, deviceForgotten } = pairedDevicesSlice.actions;
export const { selectPairedDevices, selectLastPairedDevice } = pairedDevicesSlice.selectors;
