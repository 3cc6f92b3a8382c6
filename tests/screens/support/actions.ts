import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestOfficial } from '@/tests/support/users';

/** Waits for an enabled control and presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** From the Complaints tab to the filled form. */
export async function fillComplaintForm(typeLabel = 'Drainage'): Promise<void> {
  await pressButton('New complaint');
  await pressButton('Take photo');
  await pressControl('radio', typeLabel);
}

export async function submitNewComplaint(typeLabel?: string): Promise<void> {
  await fillComplaintForm(typeLabel);
  await pressButton('Submit');
}

export async function submitLogin({
  officialId,
  password,
}: Pick<TestOfficial, 'officialId' | 'password'>): Promise<void> {
  await fillField('Official ID', officialId);
  await fillField('Password', password);
  await pressButton('Sign in');
}
