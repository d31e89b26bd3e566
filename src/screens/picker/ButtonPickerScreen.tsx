import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionSheet } from '../../components/PermissionSheet';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import {
  BUTTONS,
  isScreenRecordButton,
  type ButtonKey,
} from '../../constants/buttons';
import { MAX_BUTTON_COUNT } from '../../constants/limits';
import { useToast } from '../../hooks/useToast';
import type { EditorStackProps } from '../../navigation/routes';
import type { ButtonSlot } from '../../types/widget';
import { createButtonSlot } from '../../widget/createWidgetConfig';
import { PreviewLayout } from '../editor/PreviewLayout';
import { useDraftField } from '../editor/useDraft';
import { ButtonCatalog } from './ButtonCatalog';
import { ButtonCounter } from './ButtonCounter';
import { ParameterSheet } from './ParameterSheet';
import { SlotList } from './SlotList';
import { useButtonStates } from './useButtonStates';

/** Holds the catalog still under the finger while the list above it grows. */
const CATALOG_ANCHOR = { minIndexForVisible: 1 };

export function ButtonPickerScreen({
  navigation,
}: EditorStackProps<'ButtonPicker'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getState = useButtonStates();
  const [slots, setSlots] = useDraftField('buttons');
  const [editedSlot, setEditedSlot] = useState<ButtonSlot | null>(null);
  const [deniedSlot, setDeniedSlot] = useState<ButtonSlot | null>(null);
  const deniedPermission =
    deniedSlot && BUTTONS[deniedSlot.type].requiredPermission;
  const isNewSlot = !slots.some(({ id }) => id === editedSlot?.id);

  const addSlot = (slot: ButtonSlot): void => {
    setSlots([...slots, slot]);
    if (getState(slot.type) === 'needsPermission') {
      setDeniedSlot(slot);
    }
  };
  const replaceSlot = (slot: ButtonSlot): void =>
    setSlots(slots.map(other => (other.id === slot.id ? slot : other)));
  const removeSlot = (slot: ButtonSlot): void =>
    setSlots(slots.filter(other => other.id !== slot.id));

  const selectButton = (key: ButtonKey): void => {
    const { parameter } = BUTTONS[key];
    const addedSlot = slots.find(({ type }) => type === key);
    if (addedSlot && !parameter) {
      removeSlot(addedSlot);
    } else if (getState(key) === 'unsupported') {
      showToast(t('buttons.states.unsupported'));
    } else if (slots.length >= MAX_BUTTON_COUNT) {
      showToast(t('picker.limit', { maxCount: MAX_BUTTON_COUNT }));
    } else if (parameter) {
      setEditedSlot(createButtonSlot(key));
    } else {
      addSlot(createButtonSlot(key));
    }
  };

  return (
    <PreviewLayout
      maintainVisibleContentPosition={CATALOG_ANCHOR}
      header={
        <ScreenHeader title={t('picker.title')} onBack={navigation.goBack}>
          <ButtonCounter buttonCount={slots.length} />
        </ScreenHeader>
      }
    >
      <Section title={t('picker.selected')}>
        <SlotList
          onEdit={setEditedSlot}
          onRequestAccess={setDeniedSlot}
          onRemove={removeSlot}
        />
      </Section>
      <ButtonCatalog onPress={selectButton} />
      {editedSlot && (
        <ParameterSheet
          slot={editedSlot}
          isNewSlot={isNewSlot}
          onSubmit={isNewSlot ? addSlot : replaceSlot}
          onClose={() => setEditedSlot(null)}
        />
      )}
      {deniedPermission && (
        <PermissionSheet
          permission={deniedPermission}
          includesScreenCapture={isScreenRecordButton(deniedSlot.type)}
          onClose={() => setDeniedSlot(null)}
        />
      )}
    </PreviewLayout>
  );
}
