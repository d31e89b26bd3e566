import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { BUTTONS } from '../../constants/buttons';
import type { ButtonSlot } from '../../types/widget';
import { AppChooser } from './AppChooser';
import { LinkForm } from './LinkForm';
import type { SlotParameter } from './parameterRules';
import { PhoneNumberForm } from './PhoneNumberForm';

interface ParameterSheetProps {
  slot: ButtonSlot;
  /** True until `slot` is on the bar. */
  isNewSlot: boolean;
  /** Runs after `onClose`. */
  onSubmit: (slot: ButtonSlot) => void;
  onClose: () => void;
}

export function ParameterSheet({
  slot,
  isNewSlot,
  onSubmit,
  onClose,
}: ParameterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { parameter } = BUTTONS[slot.type];
  const [isEdited, setIsEdited] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submitLabel = t(isNewSlot ? 'picker.add' : 'common.done');
  const submitParameter = (changes: SlotParameter): void => {
    onClose();
    onSubmit({ ...slot, ...changes });
  };

  if (parameter === 'app') {
    return (
      <BottomSheet
        title={t('picker.app.title')}
        isScrollable={false}
        onClose={onClose}
      >
        <AppChooser selectedAppId={slot.param} onSubmit={submitParameter} />
      </BottomSheet>
    );
  }
  return (
    <>
      <BottomSheet
        title={t(`buttons.labels.${slot.type}`)}
        onDismissAttempt={
          isEdited ? () => setIsConfirmingDiscard(true) : undefined
        }
        onClose={onClose}
      >
        {parameter === 'phoneNumber' ? (
          <PhoneNumberForm
            initialNumber={slot.param ?? ''}
            initialName={slot.paramLabel ?? ''}
            submitLabel={submitLabel}
            onEdit={() => setIsEdited(true)}
            onSubmit={submitParameter}
          />
        ) : (
          <LinkForm
            initialText={slot.param ?? ''}
            isOptional={parameter === 'optionalUrlOrQuery'}
            submitLabel={submitLabel}
            onEdit={() => setIsEdited(true)}
            onSubmit={submitParameter}
          />
        )}
      </BottomSheet>
      {isConfirmingDiscard && (
        <ConfirmSheet
          icon="pencil-off"
          title={t('picker.discard.title')}
          message={t('picker.discard.message')}
          confirmLabel={t('editor.discard.confirm')}
          cancelLabel={t('editor.discard.cancel')}
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
