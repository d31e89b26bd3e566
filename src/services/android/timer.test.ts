import { TurboModuleRegistry } from 'react-native';

test('starts the timer in the PerchTimer module', async () => {
  const state = { phase: 'running', durationMs: 5000, remainingMs: 5000 };
  const start = jest.fn().mockResolvedValue(state);
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation(name => ({ PerchTimer: { start } })[name]);

  await expect(require('./timer').androidTimer.start(5000)).resolves.toBe(
    state,
  );
  expect(start).toHaveBeenCalledWith(5000);
});
