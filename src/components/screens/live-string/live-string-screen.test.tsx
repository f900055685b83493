import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildShots } from '../../../../test/builders';
import { advanceTime } from '../../../../test/render-app';
import { renderLiveString } from '../../../../test/render-live-string';
import { calculateShotChartGeometry } from '../../../lib/charts/shot-chart-geometry';
import { DOUBLE_TAP_INTERVAL_MS } from '../../recording/double-tap-guard';

describe('typed shots', () => {
  test('stores a value typed in fps as m/s', async () => {
    const { typeShot, getShotString } = await renderLiveString({ units: { velocity: 'fps' } });

    await typeShot('900');

    expect(getShotString().shots[0]!.velocityMps).toBeCloseTo(274.32, 10);
  });

  test('keeps an implausible value as an excluded shot', async () => {
    const { typeShot } = await renderLiveString();

    await typeShot('28');

    expect(screen.getByRole('button', { name: 'Shot 1 · 28.0 m/s · Excluded' })).toBeOnTheScreen();
  });

  test('corrects a typed value', async () => {
    const { press, user, getShotString } = await renderLiveString({ velocitiesMps: [208] });
    await press(/^Shot 1 ·/);
    await press('Correct the value');

    await user.paste(screen.getByLabelText('Velocity (m/s)'), '280,5');
    await press('Save');

    expect(getShotString().shots[0]!.velocityMps).toBe(280.5);
  });
});

describe('exclusion', () => {
  test('is an accessibility action of a row', async () => {
    const { getShotString } = await renderLiveString({ velocitiesMps: [280] });

    fireEvent(screen.getByRole('button', { name: /^Shot 1 ·/ }), 'accessibilityAction');

    expect(getShotString().shots[0]!.excluded).toBe(true);
  });

  test('follows a long press on a point of the chart', async () => {
    const { getShotString } = await renderLiveString({ velocitiesMps: [280, 282, 281] });
    const size = { width: 320, height: 200 };
    const chart = screen.getByRole('img', { name: /^Velocity chart/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: size } });
    const { x, y } = calculateShotChartGeometry(getShotString(), size, 1).points[1]!;
    await advanceTime(0);

    act(() =>
      fireGestureHandler(getByGestureTestId('chart-long-press'), [{ state: State.ACTIVE, x, y }]),
    );

    expect(getShotString().shots).toEqual(buildShots([280, 282, 281], [2]));
  });
});

describe('device shots', () => {
  test('offers no correction of a device reading', async () => {
    const { connect, fireShots, press } = await renderLiveString();
    await connect();
    await fireShots([280]);

    await press(/^Shot 1 ·/);

    expect(screen.queryByRole('button', { name: 'Correct the value' })).toBeNull();
  });

  test('reports a gap in the counter as a missed shot', async () => {
    const { connect, fireShots, controls } = await renderLiveString();
    await connect();
    await fireShots([280]);

    controls.chronograph.skipSequenceNumber();
    await fireShots([281]);

    expect(screen.getByText('1 shot was missed')).toBeOnTheScreen();
  });

  test('announces a new shot to a screen reader', async () => {
    const { connect, fireShots } = await renderLiveString();
    await connect();

    await fireShots([280]);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Shot\s1\s·\s280\.0\sm\/s$/),
    );
  });

  test('gives a haptic tick for each shot', async () => {
    const { connect, fireShots, dependencies } = await renderLiveString();
    await connect();

    await fireShots([280, 281]);

    expect(dependencies.haptics.signalShot).toHaveBeenCalledTimes(2);
  });

  test('says that shot 1,001 started a new string', async () => {
    const { connect, fireShots } = await renderLiveString({ velocitiesMps: Array(1000).fill(280) });
    await connect();

    await fireShots([281]);

    expect(screen.getByText('Continued in a new string')).toBeOnTheScreen();
  });
});

describe('spoken velocity', () => {
  test('is off by default', async () => {
    const { connect, fireShots, controls } = await renderLiveString();
    await connect();

    await fireShots([280]);

    expect(controls.speech.getUtterances()).toEqual([]);
  });

  test('announces a lost connection', async () => {
    const { connect, press, controls } = await renderLiveString();
    await connect();
    await press('Turn spoken velocity on');

    act(() => controls.chronograph.dropConnection());

    expect(controls.speech.getUtterances()).toEqual([{ text: 'Connection lost', language: 'en' }]);
  });
});

describe('finishing', () => {
  test('discards a string without shots', async () => {
    const { press, store } = await renderLiveString();
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await press('Finish');

    expect(store.getState().log.shotStrings).toEqual({});
  });

  test('rejects an end pressure above the start pressure', async () => {
    const { press, pressAndWait, user } = await renderLiveString({
      velocitiesMps: [280],
      startPressureBar: 200,
    });
    await pressAndWait('Finish');

    await user.type(screen.getByLabelText('End pressure (bar)'), '210');
    await press('Save string');

    expect(screen.getByText('This is above the start pressure of 200 bar.')).toBeOnTheScreen();
  });

  test('keeps the screen awake only until the string is finished', async () => {
    const { press, pressAndWait, dependencies } = await renderLiveString({ velocitiesMps: [280] });
    const releaseLock = jest.mocked(dependencies.screenLock.keepAwake).mock.results[0]!.value;
    expect(releaseLock).not.toHaveBeenCalled();

    await pressAndWait('Finish');
    await press('Save string');

    expect(releaseLock).toHaveBeenCalledTimes(1);
  });
});
