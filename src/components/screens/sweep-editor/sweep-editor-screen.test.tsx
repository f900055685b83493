import { screen } from '@testing-library/react-native';
import { fillField, renderSweep } from '../../../../test/render-sweep';

async function renderEditor(meansMps?: number[]) {
  const app = await renderSweep({ meansMps });
  await app.press('More actions');
  await app.press('Edit sweep');
  return app;
}

test('finds the knee after the direction is corrected', async () => {
  const { press } = await renderEditor([279, 278, 275, 265, 250]);

  await press('Less tension', 'radio');
  await press('Save');

  expect(screen.getByRole('heading', { name: 'Hammer 2' })).toBeOnTheScreen();
});

test('applies a corrected fixed value to every step', async () => {
  const { press, getSteps } = await renderEditor([250, 262]);

  fillField('Regulator pressure (bar)', '130');
  await press('Save');

  expect(getSteps().map((step) => step.regulatorPressureBar)).toEqual([130, 130]);
});

test('asks before it discards a change', async () => {
  const { press } = await renderEditor();

  await press('Less tension', 'radio');
  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
