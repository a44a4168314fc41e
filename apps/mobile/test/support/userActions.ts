import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { TestDevice } from './testDevice';

type Name = string | RegExp;

export async function pressControl(role: string, name: Name): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export async function openTab(name: Name): Promise<void> {
  const tab = within(await screen.findByTestId('tab-bar')).getByText(name);
  await act(async () => fireEvent.press(tab));
}

export async function enterText(label: Name, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Chooses timestamp in the open date or time picker. */
export async function pickDate(timestamp: string): Promise<void> {
  const sheet = await screen.findByTestId('sheet');
  const picker = sheet.find((node: { type: unknown }) => node.type === 'RNDateTimePicker');
  fireEvent(picker, 'change', { nativeEvent: { timestamp: Date.parse(timestamp) } });
  await pressButton('Done');
}

export async function setOnline(device: TestDevice, isOnline: boolean): Promise<void> {
  await act(async () => device.network.setOnline(isOnline));
}
