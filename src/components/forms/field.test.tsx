import { AccessibilityInfo } from 'react-native';
import { renderInProviders } from '../../../test/render-in-providers';
import { Field } from './field';

test('announces its error to VoiceOver', () => {
  renderInProviders(
    <Field label="Weight" errorMessage="Enter a number.">
      {null}
    </Field>,
  );

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Weight: Enter a number.',
    { queue: true },
  );
});
