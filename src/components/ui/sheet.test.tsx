import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { renderInProviders } from '../../../test/render-in-providers';
import { Sheet } from './sheet';

test('dismisses the keyboard before it mounts its content', () => {
  const events: string[] = [];
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => void events.push('dismiss'));
  function Content() {
    events.push('renderContent');
    return null;
  }

  renderInProviders(
    <Sheet title="Rename" onClose={jest.fn()}>
      <Content />
    </Sheet>,
  );

  expect(screen.getByRole('heading', { name: 'Rename' })).toBeOnTheScreen();
  expect(events).toEqual(['dismiss', 'renderContent']);
});
