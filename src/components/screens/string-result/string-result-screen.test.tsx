import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../../test/render-app';
import { renderLiveString } from '../../../../test/render-live-string';

async function renderResult(velocitiesMps = [280, 282, 281, 279, 283]) {
  const app = await renderLiveString({ velocitiesMps });
  await app.pressAndWait('Finish');
  await app.press('Save string');
  return app;
}

test('shows the 95% interval of the SD', async () => {
  await renderResult();

  expect(screen.getByText('95% interval 0.95–4.54 m/s')).toBeOnTheScreen();
});

test('says why two shots have no intervals', async () => {
  await renderResult([280, 281]);

  expect(screen.getAllByText('An interval needs 3 shots')).toHaveLength(2);
});

test('says when there is no plateau', async () => {
  await renderResult([280, 270, 260, 250, 240]);

  expect(screen.getByText('No regulated plateau detected')).toBeOnTheScreen();
});

test('says when the fill has not dropped off', async () => {
  await renderResult();

  expect(screen.getByText('The fill has not dropped off yet.')).toBeOnTheScreen();
});

test('marks the string as the best tune', async () => {
  const { press, getShotString } = await renderResult();

  await press('Mark best');

  expect(getShotString().isBest).toBe(true);
});

test('renames the string', async () => {
  const { press, user } = await renderResult();
  await press('More actions');
  await press('Rename');

  await user.type(screen.getByLabelText('Name'), ' Winter tune ');
  await press('Save');

  expect(screen.getByRole('heading', { name: 'Winter tune' })).toBeOnTheScreen();
});

test('keeps a deleted string after Undo', async () => {
  const { press, getShotString } = await renderResult();
  await press('More actions');
  await press('Delete');

  await press('Undo');
  await advanceTime(5000);

  expect(getShotString().deletedAt).toBeNull();
});

test('purges a deleted string after 5 s', async () => {
  const { press, store } = await renderResult();
  await press('More actions');
  await press('Delete');

  await advanceTime(5000);

  expect(store.getState().log.shotStrings).toEqual({});
});
