import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AppState } from 'react-native';
import { App } from '@/app/App';

export async function tap(name: string | RegExp, role: 'button' | 'tab' = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1)!);
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const openApp = () => render(<App />);

/** Stops the running app's syncing too, as the end of its process would. */
export function closeApp() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  for (const [event, listener] of calls.splice(0)) if (event === 'change') listener('background');
  cleanup();
}

export async function installAndSignIn(email = `${randomUUID()}@example.com`) {
  await AsyncStorage.clear();
  openApp();
  await type('Email', email);
  await tap('Send code');
  await type('6-digit code', '123456');
}

export async function startIndependent() {
  await installAndSignIn();
  await tap(/Start independent/);
  await type('Booth name', 'Booth 12');
  await tap('Create booth');
  await screen.findByText('Add your first find');
}
