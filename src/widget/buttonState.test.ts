import { getButtonState } from './buttonState';

const ENVIRONMENT = {
  apiLevel: 36,
  grantedPermissions: ['accessibility'],
  failedButtons: [],
};

test.each([
  ['ready', 'its permission is granted', {}],
  ['ready', 'permissions have not been read', { grantedPermissions: null }],
  ['needsPermission', 'its permission is denied', { grantedPermissions: [] }],
  [
    'needsPermission',
    'its permission is revoked after a failure',
    { grantedPermissions: [], failedButtons: ['lockScreen'] },
  ],
  ['unsupported', 'its action failed', { failedButtons: ['lockScreen'] }],
  [
    'unsupported',
    'the API level is too low to ask',
    { apiLevel: 27, grantedPermissions: [] },
  ],
])('a button is %s when %s', (expectedState, _condition, overrides) => {
  expect(getButtonState('lockScreen', { ...ENVIRONMENT, ...overrides })).toBe(
    expectedState,
  );
});
