import { SCRIPTS } from '../chronograph/scripts';
import type { Controls } from '../controls';
import { DEFAULT_ACCOUNT_ID } from '../fakes/fake-google-sign-in';

const REPLAY_INTERVAL_MS = 400;

/** A button, or a switch that starts off. */
export type PanelItem =
  { label: string; run(): void } | { label: string; setEnabled(isEnabled: boolean): void };

export interface PanelSection {
  title: string;
  items: PanelItem[];
}

function createShotItems({ chronograph }: Controls): PanelItem[] {
  function createReplayItem(label: string, velocitiesMps: readonly number[]): PanelItem {
    return { label, run: () => chronograph.replayScript(velocitiesMps, REPLAY_INTERVAL_MS) };
  }

  return [
    { label: 'One shot', run: () => chronograph.fireShot(279 + 2 * Math.random()) },
    createReplayItem('Regulated fill', SCRIPTS.regulatedFill),
    createReplayItem('Unregulated curve', SCRIPTS.unregulatedCurve),
    createReplayItem('Misread', SCRIPTS.misread),
    createReplayItem('Measured string', SCRIPTS.measuredString),
    { label: 'Next sweep step', run: () => chronograph.replayNextSweepStep(REPLAY_INTERVAL_MS) },
    { label: 'Stop replay', run: chronograph.stopReplay },
  ];
}

// These are buttons, not switches, because the app's Open settings also changes the fake's state.
function createBluetoothItems({ chronograph }: Controls): PanelItem[] {
  return [
    { label: 'Deny permission', run: () => chronograph.setPermissionGranted(false) },
    { label: 'Grant permission', run: () => chronograph.setPermissionGranted(true) },
    { label: 'Bluetooth off', run: () => chronograph.setAdapterState('poweredOff') },
    { label: 'Bluetooth on', run: () => chronograph.setAdapterState('poweredOn') },
    { label: 'Unsupported', run: () => chronograph.setAdapterState('unsupported') },
  ];
}

export function createPanelSections(controls: Controls): PanelSection[] {
  const { app, chronograph, fileSharing, googleSignIn, network, storage } = controls;
  return [
    { title: 'Shots (connect a chronograph first)', items: createShotItems(controls) },
    {
      title: 'Log',
      items: [
        { label: 'Load sample log', run: app.loadSampleLog },
        { label: 'Load large log', run: app.loadLargeSampleLog },
      ],
    },
    {
      title: 'Chronograph',
      items: [
        { label: 'Drop connection', run: chronograph.dropConnection },
        { label: 'Restart device', run: chronograph.restartDevice },
        { label: 'Repeat last reading', run: chronograph.repeatSequenceNumber },
        { label: 'Skip a reading', run: chronograph.skipSequenceNumber },
      ],
    },
    { title: 'Bluetooth', items: createBluetoothItems(controls) },
    {
      title: 'Next sign-in',
      items: [
        { label: 'Succeeds', run: () => googleSignIn.setOutcome('signedIn') },
        { label: 'Is cancelled', run: () => googleSignIn.setOutcome('cancelled') },
        { label: 'Fails', run: () => googleSignIn.setOutcome('failed') },
        {
          label: 'Second account',
          setEnabled: (isEnabled) =>
            googleSignIn.setAccountId(isEnabled ? 'second' : DEFAULT_ACCOUNT_ID),
        },
      ],
    },
    {
      title: 'Faults',
      items: [
        { label: 'Airplane mode', setEnabled: network.setAirplaneMode },
        { label: 'Writes fail', setEnabled: storage.setWriteFailure },
        { label: 'Reads fail', setEnabled: storage.setReadFailure },
        {
          label: 'Sharing fails',
          setEnabled: (isEnabled) => fileSharing.setResult(isEnabled ? 'sharingFailed' : 'shared'),
        },
      ],
    },
  ];
}
