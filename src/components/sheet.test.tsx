import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, TextInput } from 'react-native';

import { advanceTime, runAndFlush } from '@/testing/flush';
import { pressButton } from '@/testing/interactions';
import { renderWithStore } from '@/testing/render-with-store';

import { Button } from './button';
import { Sheet } from './sheet';
import { SHEET_ANIMATION } from './sheet-panel';

jest.useFakeTimers();

const itOnAndroid = Platform.OS === 'android' ? it : () => undefined;
const itOnIos = Platform.OS === 'ios' ? it : () => undefined;
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

function SheetOwner({ isDismissible }) {
  const [title, setTitle] = useState('');
  return (
    <>
      <Button label="Open" onPress={() => setTitle('Pump 1')} />
      <Sheet
        isOpen={title !== ''}
        isDismissible={isDismissible}
        title={title}
        onClose={() => setTitle('')}
      />
    </>
  );
}

async function openSheet({ isDismissible = true } = {}) {
  await renderWithStore(<SheetOwner isDismissible={isDismissible} />);
  await pressButton('Open');
}

function pressHardwareBack() {
  const [, handleBackPress] = addBackListener.mock.lastCall;
  return runAndFlush(handleBackPress);
}

it('hides the screen below from screen readers', async () => {
  await openSheet();

  expect(screen.getByText('Pump 1')).toBeOnTheScreen();
  expect(screen.queryByText('Open')).toBeNull();
});

itOnAndroid('closes on the hardware back button', async () => {
  await openSheet();

  await pressHardwareBack();

  expect(screen.queryByText('Pump 1')).toBeNull();
  expect(screen.getByText('Open')).toBeOnTheScreen();
});

itOnAndroid('ignores the hardware back button unless it is dismissible', async () => {
  await openSheet({ isDismissible: false });

  await pressHardwareBack();

  expect(screen.getByText('Pump 1')).toBeOnTheScreen();
});

itOnIos('scrolls the focused field above the keyboard', async () => {
  const input = {};
  const scrollToKeyboard = jest.fn();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);
  ScrollView.prototype.getScrollResponder.mockReturnValueOnce({
    scrollResponderScrollNativeHandleToKeyboard: scrollToKeyboard,
  });
  const addKeyboardListener = jest.spyOn(Keyboard, 'addListener');
  await openSheet();

  await runAndFlush(Object.fromEntries(addKeyboardListener.mock.calls).keyboardDidShow);

  expect(scrollToKeyboard).toHaveBeenCalledWith(input, expect.any(Number), true);
});

it('keeps its last content until the closing animation ends', async () => {
  await openSheet();
  await pressButton('Close');
  expect(screen.getByText('Pump 1', { includeHiddenElements: true })).toBeOnTheScreen();

  await advanceTime(SHEET_ANIMATION.duration);

  expect(screen.queryByText('Pump 1', { includeHiddenElements: true })).toBeNull();
});
