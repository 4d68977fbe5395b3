import { Modal, Platform } from 'react-native';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { toInstant } from '../../src/domain/dates';

// Each round runs the promises and renders that the previous one started.
const IDLE_ROUND_COUNT = 4;

// The navigator freezes a hidden tab after two short timers.
const FREEZE_DELAY_MS = 100;

type Name = string | RegExp;

export async function waitForIdle(): Promise<void> {
  for (let round = 0; round < IDLE_ROUND_COUNT; round += 1) await advanceTime(0);
}

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function waitForFreeze(): Promise<void> {
  await advanceTime(FREEZE_DELAY_MS);
  await waitForIdle();
}

/** Runs `action`, and waits for everything that it starts. */
export async function performAction(action: () => unknown): Promise<void> {
  await act(async () => void action());
  await waitForIdle();
}

export function pressControl(role: string, name: Name): Promise<void> {
  // An open sheet covers the screen under it.
  const sheet = screen.UNSAFE_queryByType(Modal);
  const control = (sheet ? within(sheet) : screen).getByRole(role, { name });
  return performAction(() => fireEvent.press(control));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export function selectOption(name: Name): Promise<void> {
  return pressControl('radio', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export async function fillFields(values: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(values)) {
    await performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

/** Picks `YYYY-MM-DD` or `HH:mm` through the platform's picker. */
export async function pickValue(label: string, text: string): Promise<void> {
  const value = text.includes(':') ? toInstant('2027-03-15', text) : toInstant(text);
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, value));
  }
  await pressButton(new RegExp(`^${label},`));
  if (Platform.OS === 'ios') {
    await performAction(() =>
      screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, value)
    );
    await pressButton('Done');
  }
}

export function dragGesture(testId: string, translationX: number, translationY = 0): Promise<void> {
  const origin = { translationX: 0, translationY: 0 };
  const target = { translationX, translationY };
  const events = [
    { state: State.BEGAN, ...origin },
    { state: State.ACTIVE, ...origin },
    target,
    { state: State.END, ...target }
  ];
  return performAction(() => fireGestureHandler(getByGestureTestId(testId), events));
}

export function setLayoutSize(element, width: number, height: number): Promise<void> {
  return performAction(() =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { width, height } } })
  );
}

/** Sends the app to the background, and brings it back at `time`. */
export async function resumeApp({ isForeground }, time = new Date()): Promise<void> {
  await performAction(() => isForeground.setValue(false));
  jest.setSystemTime(time);
  await performAction(() => isForeground.setValue(true));
}
