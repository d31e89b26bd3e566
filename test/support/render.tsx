import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { RootProviders } from '../../src/components/root/RootProviders';
import { WindowShell } from '../../src/components/root/WindowShell';
import { createRuntime } from '../../src/runtime';
import { waitUntilLoaded } from '../../src/store/waitUntilLoaded';

/** Runs the timers and promises that fall due within `durationMs`. Needs fake timers. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressBack(services) {
  act(() => {
    services.device.pressBack();
  });
  await advanceTime();
}

/**
 * Starts a runtime on fake services. `phone` takes `PhoneOptions`, `configure`
 * changes the fakes before start-up, and `actions` are dispatched after loading.
 */
export async function startRuntime({ phone, configure, actions = [] } = {}) {
  jest.useFakeTimers();
  const services = createFakeServices(phone);
  await configure?.(services);
  const runtime = createRuntime(services);
  await waitUntilLoaded(runtime.store);
  actions.forEach(runtime.store.dispatch);
  return { ...runtime, runtime, services };
}

async function renderRoot(options, createRoot) {
  const context = await startRuntime(options);
  render(createRoot(context));
  await advanceTime();
  return context;
}

export function renderApp(options = {}) {
  const { App } = require('../../src/App');
  return renderRoot(options, ({ runtime }) => <App runtime={runtime} />);
}

/** `request` takes the fields of a `LaunchRequest`. */
export function renderSearchApp({ request, ...options } = {}) {
  const { SearchApp } = require('../../src/SearchApp');
  return renderRoot(options, ({ runtime, services }) => {
    services.searchWindow.launch(request);
    return <SearchApp runtime={runtime} />;
  });
}

export function renderComponent(element, options = {}) {
  return renderRoot(options, ({ runtime }) => (
    <RootProviders runtime={runtime}>
      <WindowShell themeMode="light">{element}</WindowShell>
    </RootProviders>
  ));
}
