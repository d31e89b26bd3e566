import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { flushPromises } from '../../test/support/storage';
import { createStore } from './createStore';
import { startDeviceSync } from './deviceSync';

async function startSync(configure) {
  const services = createFakeServices();
  configure?.(services);
  const store = createStore(services);
  startDeviceSync(store, services);
  await flushPromises();
  return { services, getDevice: () => store.getState().device };
}

test('follows a permission that was revoked in the background', async () => {
  const { services, getDevice } = await startSync();
  expect(getDevice().grantedPermissions).toContain('contacts');
  services.phone.setPermission('contacts', false);
  await flushPromises();
  expect(getDevice().grantedPermissions).not.toContain('contacts');
});

test('follows widget bindings', async () => {
  const { services, getDevice } = await startSync();
  await services.widgets.requestPin('config-1', '4x1');
  await flushPromises();
  expect(getDevice().bindings).toMatchObject([{ configId: 'config-1' }]);
});

test('follows connectivity', async () => {
  const { services, getDevice } = await startSync();
  services.phone.setOnline(false);
  expect(getDevice().isOnline).toBe(false);
});

test.each([
  ['rejects', () => Promise.reject(new Error('Binder died'))],
  ['never settles', () => new Promise(() => {})],
])(
  'reads the permissions when listBindings %s',
  async (_name, listBindings) => {
    const { getDevice } = await startSync(({ widgets }) =>
      Object.assign(widgets, { listBindings }),
    );
    expect(getDevice().grantedPermissions).toContain('contacts');
  },
);

test('keeps the previous value after a failed read', async () => {
  const { services, getDevice } = await startSync();
  services.permissions.listGranted = () =>
    Promise.reject(new Error('Binder died'));
  services.phone.foregroundChanges.emit(true);
  await flushPromises();
  expect(getDevice().grantedPermissions).toContain('contacts');
});

test('keeps the same state object when a resume finds no change', async () => {
  const { services, getDevice } = await startSync();
  const previousDevice = getDevice();
  services.phone.foregroundChanges.emit(true);
  await flushPromises();
  expect(getDevice()).toBe(previousDevice);
});
