import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ButtonKey } from '../constants/buttons';
import type { PermissionId } from '../types/permission';
import type { WidgetBinding } from '../types/widget';

/** State that Android owns. It is read on each resume and never persisted. */
interface DeviceState {
  isOnline: boolean;
  /** Null until the first read. */
  grantedPermissions: PermissionId[] | null;
  /** Null until the first read. */
  bindings: WidgetBinding[] | null;
  failedButtons: ButtonKey[];
}

const initialState: DeviceState = {
  isOnline: true,
  grantedPermissions: null,
  bindings: null,
  failedButtons: [],
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceStateRead(device, { payload }: PayloadAction<Partial<DeviceState>>) {
      // Each resume rereads equal arrays; keeping the old ones avoids re-renders.
      const changedFields = Object.entries(payload).filter(
        ([field, value]) =>
          JSON.stringify(value) !==
          JSON.stringify(device[field as keyof DeviceState]),
      );
      Object.assign(device, Object.fromEntries(changedFields));
    },
  },
});

export const { deviceStateRead } = deviceSlice.actions;
