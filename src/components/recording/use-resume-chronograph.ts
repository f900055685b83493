import { useEffect } from 'react';
import { selectLastPairedDevice } from '../../lib/store/paired-devices-slice';
import { useServices } from '../hooks/use-services';

/** Reconnects to the remembered chronograph on mount, unless one is already in use. */
export function useResumeChronograph(): void {
  const { chronographController, store } = useServices();
  useEffect(() => {
    const device = selectLastPairedDevice(store.getState());
    if (device) void chronographController.resume(device);
  }, [chronographController, store]);
}
