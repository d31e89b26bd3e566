import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ButtonKey } from '../constants/buttons';
import type { PermissionId } from '../types/permission';
import type { WidgetBinding } from '../types/widget';

/** State that Android owns. It is read on each resume and never persisted. */
export interface DeviceState {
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
      Object.assign(device, payload);
    },
  },
});

export const { deviceStateRead } = deviceSlice.actions;
