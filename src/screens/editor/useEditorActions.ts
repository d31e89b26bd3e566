import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import type { EditorStackProps } from '../../navigation/routes';
import { configSaved } from '../../store/configsSlice';
import type { WidgetConfig } from '../../types/widget';
import { trackEvent } from '../../utils/telemetry';
import { hasChanges, validateDraft } from './draftRules';
import { useDraftSelector, useDraftStore } from './useDraft';

interface EditorActions {
  /** Undefined until a new config is saved. */
  storedConfig: WidgetConfig | undefined;
  /** True while the user is asked about unsaved edits. */
  isConfirmingExit: boolean;
  cancelExit: () => void;
  /** Leaves without asking about unsaved edits. */
  closeEditor: () => void;
  saveDraft: () => void;
}

export function useEditorActions(
  navigation: EditorStackProps<'Controls'>['navigation'],
): EditorActions {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { initialConfig, getDraft } = useDraftStore();
  const storedConfig = useAppSelector(state =>
    state.configs.find(config => config.id === initialConfig.id),
  );
  const isDirty = useDraftSelector(draft => hasChanges(initialConfig, draft));
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const isClosing = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isClosing.current) {
      navigation.dispatch(data.action);
    } else {
      setIsConfirmingExit(true);
    }
  });

  const saveDraft = (): void => {
    Keyboard.dismiss();
    const result = validateDraft(initialConfig, getDraft(), storedConfig);
    if ('invalidField' in result) {
      showToast(t(`editor.errors.${result.invalidField}`));
      return;
    }
    dispatch(configSaved(result.config));
    trackEvent(services, 'widgetSaved');
    isClosing.current = true;
    if (storedConfig) {
      showToast(t('editor.saved'));
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', {
        screen: 'Home',
        params: { savedConfigId: result.config.id },
      });
    }
  };

  return {
    storedConfig,
    isConfirmingExit,
    cancelExit: () => setIsConfirmingExit(false),
    closeEditor: () => {
      isClosing.current = true;
      navigation.goBack();
    },
    saveDraft,
  };
}
