import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { EditorStackProps } from '../../navigation/routes';
import { DeleteConfigSheet } from '../home/DeleteConfigSheet';
import { EditorControls } from './EditorControls';
import { EditorHeader } from './EditorHeader';
import { PreviewLayout } from './PreviewLayout';
import { useEditorActions } from './useEditorActions';

export function EditorScreen({
  navigation,
}: EditorStackProps<'Controls'>): ReactElement {
  const { t } = useTranslation();
  const { storedConfig, isConfirmingExit, cancelExit, closeEditor, saveDraft } =
    useEditorActions(navigation);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const openPicker = useCallback(
    () => navigation.navigate('ButtonPicker'),
    [navigation],
  );

  return (
    <PreviewLayout
      header={<EditorHeader onBack={navigation.goBack} onSave={saveDraft} />}
    >
      <EditorControls isNewConfig={!storedConfig} onOpenPicker={openPicker} />
      {storedConfig && (
        <Button
          label={t('editor.delete')}
          icon="trash-2"
          variant="danger"
          onPress={() => setIsConfirmingDelete(true)}
          style={styles.deleteButton}
        />
      )}
      {storedConfig && isConfirmingDelete && (
        <DeleteConfigSheet
          config={storedConfig}
          onDeleted={closeEditor}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      {isConfirmingExit && (
        <ConfirmSheet
          icon="pencil-off"
          title={t('editor.discard.title')}
          message={t('editor.discard.message')}
          confirmLabel={t('editor.discard.confirm')}
          cancelLabel={t('editor.discard.cancel')}
          isDestructive
          onConfirm={closeEditor}
          onClose={cancelExit}
        />
      )}
    </PreviewLayout>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: 24 },
});
