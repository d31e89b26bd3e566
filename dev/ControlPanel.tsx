import { useEffect, useReducer, type ReactElement } from 'react';
import { PERMISSION_IDS } from '../src/types/permission';
import type { FakeServices } from './fakes/createFakeServices';

const API_LEVELS = [24, 28, 29, 31, 34, 36];
const parameters = new URLSearchParams(location.search);

interface ControlPanelProps {
  phoneWindow: Window & { perch?: { services: FakeServices } };
}

function reloadWithParameter(name: string, value: string | null): void {
  if (value === null) {
    parameters.delete(name);
  } else {
    parameters.set(name, value);
  }
  location.search = parameters.toString();
}

export function ControlPanel({ phoneWindow }: ControlPanelProps): ReactElement {
  const { phone } = phoneWindow.perch!.services;
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => phone.connectivityChanges.subscribe(forceRender), [phone]);
  useEffect(() => phone.foregroundChanges.subscribe(forceRender), [phone]);
  useEffect(() => phone.targetOpenings.subscribe(forceRender), [phone]);

  const pressKey = (key: string): boolean =>
    phoneWindow.dispatchEvent(new KeyboardEvent('keydown', { key }));

  return (
    <>
      <h1>Perch preview</h1>
      <p>
        <button onClick={() => pressKey('Escape')}>Back (Esc)</button>{' '}
        <button onClick={() => pressKey('GoHome')}>Home</button>
      </p>
      <label>
        <input
          type="checkbox"
          checked={!phone.isOnline}
          onChange={({ target }) => phone.setOnline(!target.checked)}
        />{' '}
        Offline
      </label>
      <label>
        <input
          type="checkbox"
          checked={parameters.has('fresh')}
          onChange={({ target }) =>
            reloadWithParameter('fresh', target.checked ? '' : null)
          }
        />{' '}
        Fresh install
      </label>
      <label>
        <input
          type="checkbox"
          checked={parameters.has('fontScale')}
          onChange={({ target }) =>
            reloadWithParameter('fontScale', target.checked ? '2' : null)
          }
        />{' '}
        200% text
      </label>
      <label>
        API level{' '}
        <select
          value={phone.apiLevel}
          onChange={({ target }) => reloadWithParameter('api', target.value)}
        >
          {API_LEVELS.map(level => (
            <option key={level}>{level}</option>
          ))}
        </select>
      </label>
      <h2>Permissions</h2>
      {PERMISSION_IDS.map(permission => (
        <label key={permission}>
          <input
            type="checkbox"
            checked={phone.grantedPermissions.has(permission)}
            onChange={({ target }) =>
              phone.setPermission(permission, target.checked)
            }
          />{' '}
          {permission}
        </label>
      ))}
      <h2>What a phone would have opened</h2>
      <ul>
        {phone.openedTargets
          .slice(-6)
          .reverse()
          .map(({ kind, value }, index) => (
            <li key={index}>
              <b>{kind}</b> {value}
            </li>
          ))}
      </ul>
    </>
  );
}
