import { selectHasPermission } from '../store/selectors';
import type { PermissionId } from '../types/permission';
import { useAppSelector } from './useStore';

export function useHasPermission(permission: PermissionId): boolean {
  return useAppSelector(state => selectHasPermission(state, permission));
}
