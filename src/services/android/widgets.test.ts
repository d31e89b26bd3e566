import NativePerchWidgets from '../../specs/NativePerchWidgets';
import { buildDefaultSnapshot } from '../../widget/buildWidgetSnapshot';
import { androidWidgets } from './widgets';

jest.mock('../../specs/NativePerchWidgets', () => {
  const { createNativeEvent } = require('../../../test/support/nativeEvent');
  return {
    publishSnapshot: jest.fn(),
    publishRecentApps: jest.fn(),
    requestPin: jest.fn(),
    onBindingsChange: createNativeEvent(),
    onRedraw: createNativeEvent(),
  };
});

test('sends a snapshot as JSON that loses no field', async () => {
  const snapshot = buildDefaultSnapshot('google');
  await androidWidgets.publishSnapshot(null, snapshot);

  const [configId, json] = NativePerchWidgets.publishSnapshot.mock.calls[0];
  expect([configId, JSON.parse(json)]).toStrictEqual([null, snapshot]);
});

test('sends recent apps as JSON', async () => {
  const recentApps = {
    launches: [],
    hiddenAppIds: ['a'],
    isHistoryEnabled: true,
  };
  await androidWidgets.publishRecentApps(recentApps);

  expect(NativePerchWidgets.publishRecentApps).toHaveBeenCalledWith(
    JSON.stringify(recentApps),
  );
});

test('reports a launcher that cannot pin', async () => {
  NativePerchWidgets.requestPin.mockResolvedValue(false);

  expect(await androidWidgets.requestPin('config', '5x2')).toBe(false);
});

test.each(['onBindingsChange', 'onRedraw'])(
  '%s fires until unsubscribed',
  eventName => {
    const listener = jest.fn();
    const unsubscribe = androidWidgets[eventName](listener);

    NativePerchWidgets[eventName].emit();
    unsubscribe();
    NativePerchWidgets[eventName].emit();

    expect(listener).toHaveBeenCalledTimes(1);
  },
);
