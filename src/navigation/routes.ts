import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { WidgetConfig } from '../types/widget';

export type TabRoutes = {
  /** `savedConfigId` is a new config that Home offers to pin. */
  Home: { savedConfigId?: string } | undefined;
  Templates: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  /** `config` is a stored config, or a new one that Save will store. */
  Editor: { config: WidgetConfig };
};

export type EditorRoutes = {
  Controls: undefined;
  ButtonPicker: undefined;
};

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<RootRoutes>
>;

export type EditorStackProps<Name extends keyof EditorRoutes> =
  CompositeScreenProps<
    NativeStackScreenProps<EditorRoutes, Name>,
    NativeStackScreenProps<RootRoutes>
  >;
