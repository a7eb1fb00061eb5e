import { expect, it } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { confirmLargeModel } from '../../store/sizeWarningStore';
import { SizeWarningDialog } from './SizeWarningDialog';

it.each([
  ['Open Anyway', true],
  ['Cancel', false],
])('"%s" answers the warning about a 620 MB model with %s', async (buttonName, expected) => {
  const answer = confirmLargeModel('Hospital.ifc', 620e6, new AbortController().signal);
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <SizeWarningDialog />
    </SafeAreaInsetsContext>,
  );
  expect(screen.getByText(/^Hospital\.ifc is 620 MB\./)).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  expect(await answer).toBe(expected);
});
