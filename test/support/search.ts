import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './render';

/** Longer than the suggestion debounce plus the fake server's latency. */
export const SUGGESTION_DELAY_MS = 500;

export function getSearchField() {
  return screen.getByRole('searchbox');
}

export async function typeQuery(text, waitMs = SUGGESTION_DELAY_MS) {
  fireEvent.changeText(getSearchField(), text);
  await advanceTime(waitMs);
}

export async function pressEnter(text = getSearchField().props.value) {
  fireEvent(getSearchField(), 'submitEditing', { nativeEvent: { text } });
  await advanceTime();
}

export async function submitQuery(text) {
  await typeQuery(text, 0);
  await pressEnter();
}

export async function longPressButton(name) {
  fireEvent(screen.getByRole('button', { name }), 'longPress');
  await advanceTime();
}

export function listHeadings() {
  return screen
    .queryAllByRole('heading')
    .map(heading => heading.props.children);
}
