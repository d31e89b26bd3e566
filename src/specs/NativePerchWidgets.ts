import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type NativeBinding = {
  widgetId: number;
  configId: string | null;
};

type NativePalette = {
  background: string;
  container: string;
  content: string;
  secondaryContent: string;
};

type NativeLiveState = {
  nowPlaying: {
    title: string;
    artist: string | null;
    isPlaying: boolean;
  } | null;
  recentAppIds: string[];
  wallpaperPalettes: { light: NativePalette; dark: NativePalette } | null;
};

export interface Spec extends TurboModule {
  publishSnapshot(configId: string | null, json: string): Promise<void>;
  retainSnapshots(configIds: string[]): Promise<void>;
  publishRecentApps(json: string): Promise<void>;
  readLiveState(): Promise<NativeLiveState>;
  listBindings(): Promise<NativeBinding[]>;
  bindWidget(widgetId: number, configId: string): Promise<void>;
  requestPin(configId: string, size: string): Promise<boolean>;
  listFailedButtons(): Promise<string[]>;
  clearAppLaunches(): void;
  readonly onBindingsChange: CodegenTypes.EventEmitter<void>;
  readonly onRedraw: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PerchWidgets');
