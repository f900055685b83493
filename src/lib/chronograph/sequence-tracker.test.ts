import { createSequenceTracker } from './sequence-tracker';

function buildReading(sequenceNumber: number, timestampMs: number) {
  return { deviceId: 'device', sequenceNumber, velocityMps: 280, timestampMs };
}

function createTrackerAfterThreeShots() {
  const tracker = createSequenceTracker();
  [1, 2, 3].forEach((number) => tracker.trackReading(buildReading(number, number * 1000)));
  return tracker;
}

describe('createSequenceTracker', () => {
  test('reports no missed shots before the first reading', () => {
    expect(createSequenceTracker().trackReading(buildReading(40, 0))).toEqual({
      status: 'new',
      missedShotCount: 0,
    });
  });

  test.each([
    ['the last number at a later time', buildReading(3, 9000)],
    ['an earlier reading', buildReading(2, 2000)],
  ])('treats %s as a repeat', (_name, reading) => {
    expect(createTrackerAfterThreeShots().trackReading(reading)).toEqual({ status: 'repeated' });
  });

  test('accepts every shot after the counter restarts within a connection', () => {
    const tracker = createTrackerAfterThreeShots();

    const results = [1, 2, 3].map((number) => tracker.trackReading(buildReading(number, 9000)));

    expect(results).toEqual(Array(3).fill({ status: 'new', missedShotCount: 0 }));
  });

  test('accepts the last number again on a new connection', () => {
    const tracker = createTrackerAfterThreeShots();
    tracker.startConnection();

    expect(tracker.trackReading(buildReading(3, 9000)).status).toBe('new');
  });

  test('counts the shots fired between two connections as missed', () => {
    const tracker = createTrackerAfterThreeShots();
    tracker.startConnection();

    expect(tracker.trackReading(buildReading(6, 9000))).toEqual({
      status: 'new',
      missedShotCount: 2,
    });
  });
});
