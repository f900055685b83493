import { createDeviceDiscovery } from './device-discovery';

const FIRST_DEVICE = {
  id: 'first',
  name: 'First',
  model: 'FX Pocket Pro',
  rssiDbm: -50,
  batteryPercent: null,
};
const SECOND_DEVICE = { ...FIRST_DEVICE, id: 'second', name: 'Second', rssiDbm: -70 };

function startDiscovery() {
  const scanDevices = jest.fn();
  const onDevicesChange = jest.fn();
  const discovery = createDeviceDiscovery({
    chronograph: { scanDevices },
    onDevicesChange,
    onFailure: jest.fn(),
  });
  discovery.startScan();
  return { discovery, onDevicesChange, advertise: scanDevices.mock.calls[0]![0] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createDeviceDiscovery', () => {
  test('keeps the order of discovery when signal strengths change', () => {
    const { discovery, advertise } = startDiscovery();
    advertise(FIRST_DEVICE);
    advertise(SECOND_DEVICE);

    advertise({ ...FIRST_DEVICE, rssiDbm: -95 });
    jest.advanceTimersByTime(1000);

    expect(discovery.getDevices()).toEqual([{ ...FIRST_DEVICE, rssiDbm: -95 }, SECOND_DEVICE]);
  });

  test('reports many signal strength changes as one change per second', () => {
    const { onDevicesChange, advertise } = startDiscovery();
    advertise(FIRST_DEVICE);
    onDevicesChange.mockClear();

    [-60, -61, -62].forEach((rssiDbm) => advertise({ ...FIRST_DEVICE, rssiDbm }));
    jest.advanceTimersByTime(1000);

    expect(onDevicesChange).toHaveBeenCalledTimes(1);
  });

  test('removes a device that stops advertising', () => {
    const { discovery, advertise } = startDiscovery();
    advertise(FIRST_DEVICE);

    jest.advanceTimersByTime(11_000);

    expect(discovery.getDevices()).toEqual([]);
  });
});
