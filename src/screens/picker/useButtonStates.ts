import type { ButtonKey } from '../../constants/buttons';
import { useServices } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import type { ButtonState } from '../../types/widget';
import { getButtonState } from '../../widget/buttonState';

export function useButtonStates(): (key: ButtonKey) => ButtonState {
  const { apiLevel } = useServices().device;
  const { grantedPermissions, failedButtons } = useAppSelector(
    state => state.device,
  );
  return key =>
    getButtonState(key, { apiLevel, grantedPermissions, failedButtons });
}
