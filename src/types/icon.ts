import type { LucideIconName } from '@react-native-vector-icons/lucide/static';

export type IconName = LucideIconName;
