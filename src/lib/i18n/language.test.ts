import { findDeviceLanguage } from './language';

test("selects the first supported language among the phone's preferences", () => {
  expect(findDeviceLanguage(['nb-NO', 'sv-FI', 'en-GB'])).toBe('sv');
});

test('selects English when no preference is supported', () => {
  expect(findDeviceLanguage(['ja-JP'])).toBe('en');
});
