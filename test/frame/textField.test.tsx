// How a text field reports its error to a screen reader.
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { TextField } from '../../Pages/Components/TextField';

jest.mock('../../Theme/fonts', () => ({ FONT_FAMILY: {} }));
jest.mock('../../Pages/Components/Icon', () => ({ Icon: 'Icon' }));

afterEach(() => jest.restoreAllMocks());

test('on iOS, the error is announced when it appears', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  render(<TextField label="Goal" />);

  screen.rerender(<TextField label="Goal" error="Enter a whole number." />);

  expect(announce.mock.calls).toEqual([['Enter a whole number.']]);
});
