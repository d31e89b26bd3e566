import { BUTTONS } from '../constants/buttons';
import { ENGINES, type EngineId } from '../constants/engines';
import { i18n } from '../locales/i18n';
import type { ButtonSlot, WidgetConfig } from '../types/widget';
import { buildEngineUrl } from '../utils/buildEngineUrl';
import { parseWebUrl } from '../utils/parseWebUrl';
import { BREAKPOINTS } from './breakpoints';
import { buildAppearance } from './buildAppearance';
import { buildLayout, type LayoutConfig } from './buildLayout';
import { createWidgetConfig, DEFAULT_BUTTON_KEYS } from './createWidgetConfig';
import { BAR_ICONS } from './metrics';
import {
  SNAPSHOT_VERSION,
  type WidgetLabels,
  type WidgetSlot,
  type WidgetSnapshot,
} from './snapshot';

/** The parts of a snapshot that no colour or shape control changes. */
type WidgetContent = Omit<WidgetSnapshot, 'appearance'>;
type ContentConfig = LayoutConfig & Pick<WidgetConfig, 'engineId'>;

function resolveParam(
  { type, param }: ButtonSlot,
  engineId: EngineId,
): string | null {
  const { urlTemplate } = ENGINES[engineId];
  if (type === 'weather') {
    return buildEngineUrl(urlTemplate, i18n.t('widget.weatherQuery'));
  }
  if (type !== 'urlOrQuery' || param === null) {
    return param;
  }
  return parseWebUrl(param)?.href ?? buildEngineUrl(urlTemplate, param.trim());
}

function buildSlot(button: ButtonSlot, engineId: EngineId): WidgetSlot {
  const { icon, activeIcon, requiredPermission, minApi } = BUTTONS[button.type];
  const label = i18n.t(`buttons.labels.${button.type}`);
  const target = button.paramLabel ?? button.param;
  return {
    id: button.id,
    key: button.type,
    label: target ? i18n.t('widget.slotWithTarget', { label, target }) : label,
    icon,
    activeIcon: activeIcon ?? null,
    param: resolveParam(button, engineId),
    permission: requiredPermission ?? null,
    minApi: minApi ?? 0,
  };
}

function buildNowPlayingSlot(engineId: EngineId): WidgetSlot {
  return {
    ...buildSlot(
      { id: 'nowPlaying', type: 'openPlayer', param: null, paramLabel: null },
      engineId,
    ),
    label: i18n.t('widget.nowPlaying'),
    icon: BAR_ICONS.nowPlaying,
  };
}

function buildLabels(engineId: EngineId): WidgetLabels {
  return {
    hint: i18n.t('widget.hint'),
    field: i18n.t('widget.field', { engine: ENGINES[engineId].name }),
    nextPage: i18n.t('widget.nextPage'),
    active: i18n.t('widget.active'),
    needsPermission: i18n.t('buttons.states.needsPermission'),
    unsupported: i18n.t('buttons.states.unsupported'),
    nothingPlaying: i18n.t('widget.nothingPlaying'),
    tapToAllow: i18n.t('widget.tapToAllow'),
    noRecentApps: i18n.t('widget.noRecentApps'),
  };
}

export function buildWidgetContent(config: ContentConfig): WidgetContent {
  const { engineId } = config;
  const { badgeLetter, badgeColor } = ENGINES[engineId];
  return {
    version: SNAPSHOT_VERSION,
    badge: { letter: badgeLetter, color: badgeColor },
    labels: buildLabels(engineId),
    slots: config.buttons.map(button => buildSlot(button, engineId)),
    nowPlayingSlot: buildNowPlayingSlot(engineId),
    layouts: BREAKPOINTS.map(breakpoint => buildLayout(config, breakpoint)),
  };
}

export function buildWidgetSnapshot(config: WidgetConfig): WidgetSnapshot {
  return { ...buildWidgetContent(config), appearance: buildAppearance(config) };
}

/** The bar of a widget with no config. Its slot ids are the same on every call. */
export function buildDefaultSnapshot(engineId: EngineId): WidgetSnapshot {
  const buttons = DEFAULT_BUTTON_KEYS.map(type => ({
    id: type,
    type,
    param: null,
    paramLabel: null,
  }));
  return buildWidgetSnapshot(createWidgetConfig({ engineId, buttons }));
}
