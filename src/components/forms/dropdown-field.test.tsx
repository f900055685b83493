import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderInProviders } from '../../../test/render-in-providers';
import { DropdownField } from './dropdown-field';

test('offers each option as a separate control under VoiceOver', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  const onChange = jest.fn();
  const options = [
    { value: 'mps', label: 'm/s' },
    { value: 'fps', label: 'fps' },
  ];
  renderInProviders(
    <DropdownField label="Unit" options={options} value="mps" onChange={onChange} />,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Unit: m/s' }, { timeout: 30_000 }));
  fireEvent.press(screen.getByRole('radio', { name: 'fps' }));

  expect(onChange).toHaveBeenCalledWith('fps');
});
