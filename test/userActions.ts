import { act, fireEvent, screen } from '@testing-library/react-native';

// Each action waits for its control, and then for the promises that the action starts.

export async function pressButton(name: string | RegExp): Promise<void> {
  await pressControl('button', name);
}

export async function pressTab(name: string | RegExp): Promise<void> {
  await pressControl('tab', name);
}

export async function chooseOption(name: string | RegExp): Promise<void> {
  await pressControl('radio', name);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await runAndFlush(() => fireEvent.press(control));
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await runAndFlush(() => fireEvent.changeText(input, text));
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(label: string, value: string): Promise<void> {
  await pressButton(label);
  await fillField(`${label} picker`, value);
}

/** Runs something that happens outside the UI, such as the partner's edit. */
export async function runAndFlush(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
  });
}
