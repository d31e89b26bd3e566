import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { BUTTONS } from '../../constants/buttons';
import { ROW_HEIGHT } from '../../theme/theme';
import type { ButtonSlot, ButtonState } from '../../types/widget';

export interface SlotActions {
  onEdit: (slot: ButtonSlot) => void;
  onRequestAccess: (slot: ButtonSlot) => void;
  onRemove: (slot: ButtonSlot) => void;
}

interface SlotDetailsProps extends SlotActions {
  slot: ButtonSlot;
  /** Distinguishes buttons of one type for TalkBack. */
  name: string;
  state: ButtonState;
}

export const SlotDetails = memo(function SlotDetailsView({
  slot,
  name,
  state,
  onEdit,
  onRequestAccess,
  onRemove,
}: SlotDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { icon, parameter } = BUTTONS[slot.type];
  const isUnsupported = state === 'unsupported';
  const detail = isUnsupported
    ? t('buttons.states.unsupported')
    : (slot.paramLabel ?? slot.param);
  const content = (
    <>
      <View style={isUnsupported && styles.dimmed}>
        <IconTile icon={icon} size={36} />
      </View>
      <View style={styles.text}>
        <View style={styles.title}>
          <AppText
            color={isUnsupported ? 'onSurfaceVariant' : 'onSurface'}
            style={styles.label}
          >
            {t(`buttons.labels.${slot.type}`)}
          </AppText>
          {state === 'needsPermission' && (
            <Badge label={t('buttons.states.needsPermission')} tone="warning" />
          )}
        </View>
        {!!detail && (
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={isUnsupported ? undefined : 1}
            style={styles.detail}
          >
            {detail}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <>
      {state === 'needsPermission' ? (
        <Touchable onPress={() => onRequestAccess(slot)} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.body}>
          {content}
        </View>
      )}
      {parameter && (
        <IconButton
          icon="pencil"
          iconSize={18}
          label={t('picker.edit', { name })}
          onPress={() => onEdit(slot)}
        />
      )}
      <IconButton
        icon="circle-minus"
        label={t('picker.remove', { name })}
        onPress={() => onRemove(slot)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  body: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  dimmed: { opacity: 0.45 },
  text: { flex: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
  },
  label: { flexShrink: 1 },
  // Keeps a right-to-left name beside its icon.
  detail: { textAlign: 'left' },
});
