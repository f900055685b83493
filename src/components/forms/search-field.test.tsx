import { fireEvent, screen } from '@testing-library/react-native';
import { renderInProviders } from '../../../test/render-in-providers';
import { SearchField } from './search-field';

test('shows typed text before the new value arrives', () => {
  renderInProviders(<SearchField label="Search" value="" onChange={jest.fn()} />);

  fireEvent.changeText(screen.getByLabelText('Search'), 'jsb');

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('jsb');
});

test('shows a value that the parent changes', () => {
  renderInProviders(<SearchField label="Search" value="jsb" onChange={jest.fn()} />);

  screen.rerender(<SearchField label="Search" value="" onChange={jest.fn()} />);

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});
