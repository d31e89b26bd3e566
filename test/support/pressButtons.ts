import { pressButton } from './render';

export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}
