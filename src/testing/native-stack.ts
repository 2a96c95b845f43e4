/** Sends the events that react-native-screens sends on iOS, for the top two screens of the stack. */
import { fireEvent, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { runAndFlush } from './flush';

const STACK_OFFSETS = { top: -1, lower: -2 };

function emitScreenEvent(position: keyof typeof STACK_OFFSETS, name: string): Promise<void> {
  const stackItem = screen.UNSAFE_getAllByType(ScreenStackItem).at(STACK_OFFSETS[position])!;
  return runAndFlush(() => fireEvent(stackItem, name));
}

export async function finishPush(): Promise<void> {
  await emitScreenEvent('lower', 'willDisappear');
  await emitScreenEvent('top', 'willAppear');
  await emitScreenEvent('lower', 'disappear');
  await emitScreenEvent('top', 'appear');
}

export async function startSwipeBack(): Promise<void> {
  await emitScreenEvent('top', 'willDisappear');
  await emitScreenEvent('lower', 'willAppear');
}

export function cancelSwipeBack(): Promise<void> {
  return emitScreenEvent('top', 'gestureCancel');
}
