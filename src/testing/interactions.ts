import { fireEvent, screen } from '@testing-library/react-native';

import { runAndFlush } from './flush';

export function pressControl(role: string, name: string | RegExp): Promise<void> {
  return runAndFlush(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function enterText(label: string, text: string): Promise<void> {
  return runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function setSwitch(name: string, value: boolean): Promise<void> {
  return runAndFlush(() => fireEvent(screen.getByRole('switch', { name }), 'valueChange', value));
}

export function openTab(title: 'Devices' | 'Alarms' | 'Settings'): Promise<void> {
  return runAndFlush(() =>
    fireEvent.press(screen.getByLabelText(new RegExp(`^${title}(, \\d+)?$`))),
  );
}
