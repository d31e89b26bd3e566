import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './render';

/** Presses each named button in turn and lets its promises settle. */
export async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime(0);
  }
}
