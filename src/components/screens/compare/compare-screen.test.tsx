import { screen } from '@testing-library/react-native';
import { buildGun, buildShots, buildShotString } from '../../../../test/builders';
import { renderApp } from '../../../../test/render-app';

const TIGHT_MPS = [280, 280.2, 279.8, 280.1, 279.9, 280, 280.2, 279.8];
const WIDE_MPS = [280, 260, 275, 250, 285, 255, 270, 290];

/** Opens Compare on a log whose strings are labelled "String 1", "String 2" and so on. */
async function openCompare(velocityLists: number[][]) {
  const shotStrings = velocityLists.map((velocitiesMps, offset) =>
    buildShotString({ label: `String ${offset + 1}`, shots: buildShots(velocitiesMps) }),
  );
  const app = await renderApp({ log: { guns: [buildGun()], shotStrings } });
  await app.press('Compare', 'tab');
  return app;
}

async function selectStrings(velocityLists: number[][], selectedCount = velocityLists.length) {
  const app = await openCompare(velocityLists);
  await app.press('Choose strings');
  for (let number = 1; number <= selectedCount; number++) {
    await app.press(new RegExp(`String ${number}`), 'checkbox');
  }
  return app;
}

async function compareStrings(velocityLists: number[][]) {
  const app = await selectStrings(velocityLists);
  await app.press('Compare');
  return app;
}

async function deleteFirstString({ press }: Awaited<ReturnType<typeof renderApp>>) {
  await press(/String 1/);
  await press('More actions');
  await press('Delete');
}

test('explains that there are no strings yet', async () => {
  await openCompare([]);

  expect(screen.getByText('No strings yet')).toBeOnTheScreen();
});

test('disables Compare with one string selected', async () => {
  await selectStrings([TIGHT_MPS, WIDE_MPS], 1);

  expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
});

test('disables a fifth string', async () => {
  await selectStrings([TIGHT_MPS, TIGHT_MPS, TIGHT_MPS, TIGHT_MPS, TIGHT_MPS], 4);

  expect(screen.getByRole('checkbox', { name: /String 5/ })).toBeDisabled();
});

test('names the overlapping pair for SD and for ES', async () => {
  await compareStrings([TIGHT_MPS, WIDE_MPS, TIGHT_MPS]);

  expect(screen.getAllByText('Not distinguishable: A and C')).toHaveLength(2);
});

test('names the tighter string when the intervals are separate', async () => {
  await compareStrings([WIDE_MPS, TIGHT_MPS]);

  expect(screen.getAllByText('B is tighter than A')).toHaveLength(2);
});

test('gives no verdict on a string with two shots', async () => {
  await compareStrings([TIGHT_MPS, [280, 281]]);

  expect(screen.getAllByText('An interval needs 3 shots')).toHaveLength(2);
  expect(screen.queryByText(/Not distinguishable|is tighter/)).not.toBeOnTheScreen();
});

test('ignores the drop-off when comparing plateaus only', async () => {
  const { press } = await compareStrings([TIGHT_MPS, [...TIGHT_MPS, 260, 250]]);

  await press(/^Plateaus only/, 'switch');

  expect(screen.getAllByText('Not distinguishable: A and B')).toHaveLength(2);
});

test('says that a string has no plateau when comparing plateaus only', async () => {
  const { press } = await compareStrings([TIGHT_MPS, WIDE_MPS]);

  await press(/^Plateaus only/, 'switch');

  expect(screen.getByRole('button', { name: /String 2/ })).toHaveTextContent(
    /No regulated plateau detected/,
  );
});

test('reports a compared string that was deleted', async () => {
  const app = await compareStrings([TIGHT_MPS, WIDE_MPS]);

  await deleteFirstString(app);

  expect(screen.getByText('1 string has left this comparison')).toBeOnTheScreen();
});

test('restores the comparison when the deletion is undone', async () => {
  const app = await compareStrings([TIGHT_MPS, WIDE_MPS]);
  await deleteFirstString(app);

  await app.press('Undo');

  expect(screen.getAllByText('A is tighter than B')).toHaveLength(2);
});

test('restarts from String result each time, with only that string selected', async () => {
  const { press } = await compareStrings([TIGHT_MPS, WIDE_MPS]);
  await press(/String 2/);
  await press('Compare');
  await press(/String 1/, 'checkbox');
  await press('Compare');

  await press(/String 2/);
  await press('Compare');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/String 2/);
});
