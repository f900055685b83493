import { createFakeChronograph, FAKE_POCKET_PRO } from './fake-chronograph';
import { SWEEP_STEPS_MPS } from './scripts';

async function createConnectedFake() {
  const { chronograph, controls } = createFakeChronograph();
  const velocitiesMps: number[] = [];
  chronograph.onReading((reading) => velocitiesMps.push(reading.velocityMps));
  await chronograph.connect(FAKE_POCKET_PRO);
  return { controls, chronograph, velocitiesMps };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createFakeChronograph', () => {
  test('continues a replay where a disconnection paused it', async () => {
    const { controls, chronograph, velocitiesMps } = await createConnectedFake();
    controls.replayScript([280, 281, 282], 100);
    jest.advanceTimersByTime(100);

    controls.restartDevice();
    jest.advanceTimersByTime(1000);
    await chronograph.connect(FAKE_POCKET_PRO);
    jest.advanceTimersByTime(1000);

    expect(velocitiesMps).toEqual([280, 281, 282]);
  });

  test('replays one sweep step per call', async () => {
    const { controls, velocitiesMps } = await createConnectedFake();

    controls.replayNextSweepStep(100);
    jest.advanceTimersByTime(1000);
    controls.replayNextSweepStep(100);
    jest.advanceTimersByTime(1000);

    expect(velocitiesMps).toEqual(SWEEP_STEPS_MPS.slice(0, 2).flat());
  });
});
