import type { InstalledApp } from '../../src/services/apps';
import type { IconName } from '../../src/types/icon';

type AppRow = [
  label: string,
  icon: IconName,
  color: string,
  origin?: 'system' | 'work',
];

const APP_ROWS: AppRow[] = [
  ['Bank', 'landmark', '7C5CE0'],
  ['Browser', 'globe', '2F8FD9', 'system'],
  ['Calculator', 'calculator', '4B5565', 'system'],
  ['Calendar', 'calendar', 'D9534A', 'system'],
  ['Camera', 'camera', '4B5565', 'system'],
  ['CampSpot', 'tent', '1F9D63'],
  ['Clock', 'clock', '3D4B8F', 'system'],
  ['Door Cam', 'cctv', '3B78E7'],
  ['Mail', 'mail', 'D9822B'],
  ['Mail', 'mail', '2B6CB0', 'work'],
  ['Maps', 'map', '1F9D63'],
  ['Market Watchlist Pro', 'chart-line', '16808A'],
  ['Mate Chess', 'crown', '8A5A2B'],
  ['Messages', 'message-circle', '3B78E7', 'system'],
  ['Météo', 'cloud-sun', '2FA4D9'],
  ['Music', 'music', 'E0457B'],
  ['Notes', 'notebook-pen', 'D9A21B'],
  ['Phone', 'phone', '1F9D63', 'system'],
  ['Photos', 'image', 'E0703B', 'system'],
  ['Podcasts', 'podcast', '9146D8'],
  ['Trains', 'train-front', 'C23B4B'],
  ['Weather', 'sun', '2F8FD9'],
];

/** Invented apps. The preview server draws their icons (see appIcons.mts). */
export const SAMPLE_APPS: InstalledApp[] = APP_ROWS.map(
  ([label, icon, color, origin]) => ({
    id: `${origin === 'work' ? 10 : 0}|example.${label.replace(/\W/g, '').toLowerCase()}/.Main`,
    label,
    iconUri: `/app-icons/${icon}/${color}`,
    isWorkProfile: origin === 'work',
    canUninstall: origin !== 'system',
  }),
);
