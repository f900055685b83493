import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../src/components/app';
import { DOUBLE_TAP_INTERVAL_MS } from '../src/components/recording/double-tap-guard';
import type { Dependencies } from '../src/lib/dependencies';
import type { Log } from '../src/lib/model/log';
import type { Units } from '../src/lib/model/settings';
import { createServices, type Services } from '../src/lib/services';
import { unitsChanged } from '../src/lib/store/settings-slice';
import { createTestDependencies } from './create-test-dependencies';
import { createStorageWithRecords } from './create-test-store';

interface RenderAppOptions {
  log?: Partial<Log>;
  units?: Partial<Units>;
  dependencies?: Parameters<typeof createTestDependencies>[0] & Partial<Dependencies>;
}

const runningServices: Services[] = [];

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  runningServices.splice(0).forEach((services) => services.dispose());
  jest.clearAllTimers();
});

/** Lets timers and the promises that they resolve run for `durationMs`. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on the real store and fake dependencies, and waits for the log to load. */
export async function renderApp({ log, units, dependencies: overrides }: RenderAppOptions = {}) {
  const { dependencies, controls } = createTestDependencies({
    keyValueStorage: createStorageWithRecords(log),
    ...overrides,
  });
  const services = createServices(dependencies);
  runningServices.push(services);
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(100);
  if (units) act(() => void services.store.dispatch(unitsChanged(units)));
  const user = userEvent.setup();

  /** Presses the button, or the control with `role`, that has this accessible name. */
  async function press(name: string | RegExp, role = 'button') {
    await user.press(await screen.findByRole(role, { name }));
    await advanceTime(0);
  }

  /** Presses a button, then waits so that the next press does not count as a double tap. */
  async function pressAndWait(name: string) {
    await press(name);
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  }

  return { ...services, controls, user, pressAndWait, press };
}
