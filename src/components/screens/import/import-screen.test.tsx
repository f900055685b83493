import { fireEvent, screen } from '@testing-library/react-native';
import { buildGun, buildShotString } from '../../../../test/builders';
import { advanceTime, renderApp } from '../../../../test/render-app';
import { selectVisibleShotStrings } from '../../../lib/store/log-selectors';

/** The existing string prefills the projectile. */
const log = { guns: [buildGun()], shotStrings: [buildShotString()] };

async function openImport(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp({ log, ...options });
  await app.press(/Test rifle/);
  await app.press('Import a string');
  return {
    ...app,
    async chooseFile(content: string, sizeBytes?: number) {
      app.controls.filePicker.queueFile({ name: 'shots.csv', content, sizeBytes });
      await app.press('Choose a file');
    },
    async pasteText(text: string) {
      fireEvent.changeText(screen.getByLabelText('Or paste velocities'), text);
      await app.press('Preview');
    },
    getImportedShotStrings: () =>
      selectVisibleShotStrings(app.store.getState()).filter(
        ({ shots }) => shots[0]?.source === 'import',
      ),
  };
}

test.each([
  ['a workbook', 'PK\u0003\u0004', /spreadsheet workbook/],
  ['no velocities', 'Shopping list', /No velocities were found/],
  ['1,001 shots', '280\n'.repeat(1001), /more than 1000 shots/],
  ['a mistyped shot', 'Velocity\n280\n28o.5\n281', /not a readable velocity/],
  ['an ambiguous comma', '280,282', /comma could be a decimal mark/],
  ['two velocity columns', 'Velocity;Speed\n280;270\n281;271', /More than one column/],
  ['two units', '280 m/s\n920 fps', /both m\/s and fps/],
  ['velocities in km/h', 'Speed (km/h)\n1000\n1001', /km\/h or mph/],
])('names the cause when a file has %s', async (_, content, message) => {
  const { chooseFile } = await openImport();

  await chooseFile(content);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('refuses a file above 5 MB by its size', async () => {
  const { chooseFile } = await openImport();

  await chooseFile('280', 5 * 1024 * 1024 + 1);

  expect(screen.getByText(/larger than 5 MB/)).toBeOnTheScreen();
});

test('reports a failed read', async () => {
  const filePicker = { pickFile: () => Promise.reject(new Error('Read failed.')) };
  const { press } = await openImport({ dependencies: { filePicker } });

  await press('Choose a file');

  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
});

test('keeps refused text in its field, beside the cause', async () => {
  const { pasteText } = await openImport();

  await pasteText('280 m/s 920 fps');

  expect(screen.getByText(/both m\/s and fps/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('280 m/s 920 fps')).toBeOnTheScreen();
});

test('preselects no unit and disables Save when the text states none', async () => {
  const { pasteText } = await openImport();

  await pasteText('280 281');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.getByRole('button', { name: 'Save string' })).toBeDisabled();
});

test('does not ask for a unit that the file states', async () => {
  const { chooseFile } = await openImport();

  await chooseFile('Speed (fps)\n900\n902');

  expect(screen.getByLabelText('Read as fps')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test("states the plausible range in the user's unit", async () => {
  const { chooseFile } = await openImport({ units: { velocity: 'fps' } });

  await chooseFile('Speed (fps)\n900\n0\n902');

  expect(screen.getByText(/1 shot is outside 98.4–1476.4\sfps/)).toBeOnTheScreen();
});

test('keeps the pasted text when the user returns from the preview', async () => {
  const { pasteText, press } = await openImport();
  await pasteText('280 281');

  await press('Change');

  expect(screen.getByDisplayValue('280 281')).toBeOnTheScreen();
});

test('asks before discarding a preview', async () => {
  const { chooseFile, press } = await openImport();
  await chooseFile('280 m/s');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('saves nothing without a projectile', async () => {
  const { chooseFile, press, getImportedShotStrings } = await openImport({
    log: { guns: [buildGun()] },
  });
  await chooseFile('280 m/s');

  await press('Save string');

  expect(getImportedShotStrings()).toEqual([]);
});

test('saves one string after a double tap on Save', async () => {
  const { chooseFile, getImportedShotStrings } = await openImport();
  await chooseFile('280 m/s');
  const saveButton = screen.getByRole('button', { name: 'Save string' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(0);

  expect(getImportedShotStrings()).toHaveLength(1);
});

describe('a file with two strings', () => {
  async function saveFirstString() {
    const app = await openImport();
    await app.chooseFile('Shot,Speed (m/s)\n1,280\n2,281\nShot,Speed (m/s)\n1,250');
    await app.press('Save string');
    await app.press('Back');
    return app;
  }

  test('offers the second string after the first is saved', async () => {
    const { press, getImportedShotStrings } = await saveFirstString();

    await press('Save string');

    expect(
      getImportedShotStrings()
        .map(({ shots }) => shots.length)
        .sort(),
    ).toEqual([1, 2]);
  });

  test('closes without a question after the first is saved', async () => {
    const { press } = await saveFirstString();

    await press('Back');

    expect(screen.getByRole('button', { name: 'New string' })).toBeOnTheScreen();
  });
});

test('says that the set-up was copied from the last string', async () => {
  const { chooseFile } = await openImport();

  await chooseFile('280 m/s');

  expect(screen.getByText('Filled in from this gun’s last string.')).toBeOnTheScreen();
});
