import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../../../../test/render-app';
import { selectUserProjectiles } from '../../../lib/store/log-selectors';

async function searchCatalogue(query: string, options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.press('Catalogue', 'tab');
  await app.user.paste(screen.getByRole('searchbox'), query);
  return app;
}

async function openProjectileForm(options?: Parameters<typeof renderApp>[0]) {
  const app = await searchCatalogue('Swaged', options);
  await app.press('Add my own');
  await app.press('.22', 'radio');
  return app;
}

test('lists only projectiles of the chosen calibre', async () => {
  const { press } = await searchCatalogue('baracuda green');

  await press('4.5 (.177)', 'radio');

  expect(screen.getByRole('button', { name: /^Baracuda Green/ })).toHaveTextContent(/\.177/);
});

test('offers all calibres when the filter hides every match', async () => {
  const { press } = await searchCatalogue('baracuda 18');
  await press('9 (.357)', 'radio');

  await press('Search all calibres');

  expect(screen.getByText('Baracuda 18')).toBeOnTheScreen();
});

test('passes an unmatched gun query to the gun editor as the name', async () => {
  const { press } = await searchCatalogue('Workshop special');
  await press('Guns', 'radio');

  await press('Add my own');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Workshop special');
});

test('states the weight limits in the chosen unit', async () => {
  const { press, user } = await openProjectileForm({ units: { mass: 'grain' } });
  await user.paste(screen.getByLabelText('Weight (gr)'), '201');

  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 1 to 200 gr.');
});

test('saves one projectile when Save is pressed twice', async () => {
  const { user, store } = await openProjectileForm();
  await user.paste(screen.getByLabelText('Weight (g)'), '2');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(0);

  expect(selectUserProjectiles(store.getState())).toHaveLength(1);
});

test('keeps typed values when the user declines to discard them', async () => {
  const { press, user } = await openProjectileForm();
  await user.paste(screen.getByLabelText('Weight (g)'), '2');

  await press('Close');
  await press('Keep editing');

  expect(screen.getByLabelText('Weight (g)')).toHaveDisplayValue('2');
});
