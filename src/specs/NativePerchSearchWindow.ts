import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type NativeLaunchRequest = {
  id: number;
  route: string;
  widgetId: number | null;
  text: string;
  permission: string | null;
};

type NativeWindowState = {
  request: NativeLaunchRequest;
  isResumed: boolean;
  hasFocus: boolean;
};

export interface Spec extends TurboModule {
  getState(): NativeWindowState;
  open(): void;
  finish(): void;
  setBackgroundBlur(radiusDp: number): Promise<boolean>;
  setSecure(isSecure: boolean): void;
  readonly onStateChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PerchSearchWindow');
