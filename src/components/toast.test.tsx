import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '@/testing/flush';
import { pressButton } from '@/testing/interactions';
import { renderWithStore } from '@/testing/render-with-store';

import { Button } from './button';
import { useToast } from './toast';

jest.useFakeTimers();

function ToastButton() {
  const showToast = useToast();
  return (
    <Button
      label="Show"
      onPress={() => showToast({ title: 'No response from device', detail: 'Inlet valve' })}
    />
  );
}

beforeEach(async () => {
  await renderWithStore(<ToastButton />);
  await pressButton('Show');
});

it('announces the title and the detail to screen readers', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'No response from device. Inlet valve',
  );
});

it('disappears after 5 s', async () => {
  await advanceTime(5000);

  expect(screen.queryByRole('alert')).toBeNull();
});

it('gives a second message its full duration', async () => {
  await advanceTime(4000);
  await pressButton('Show');

  await advanceTime(4000);

  expect(screen.getByRole('alert')).toBeOnTheScreen();
});
