import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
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
    <BottomSheet title={t(`buttons.labels.${slot.type}`)} onClose={onClose}>
      {parameter === 'phoneNumber' ? (
        <PhoneNumberForm
          initialNumber={slot.param ?? ''}
          initialName={slot.paramLabel ?? ''}
          submitLabel={submitLabel}
          onSubmit={submitParameter}
        />
      ) : (
        <LinkForm
          initialText={slot.param ?? ''}
          isOptional={parameter === 'optionalUrlOrQuery'}
          submitLabel={submitLabel}
          onSubmit={submitParameter}
        />
      )}
    </BottomSheet>
  );
}
