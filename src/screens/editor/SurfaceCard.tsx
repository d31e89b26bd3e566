import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import {
  MAX_BLUR,
  MAX_CORNER_RADIUS,
  MAX_TRANSPARENCY,
} from '../../constants/limits';
import { useServices } from '../../hooks/useRuntime';
import { DraftSlider } from './DraftSlider';
import { useDraftSelector } from './useDraft';

const WINDOW_BLUR_API = 31;
const MAX_LEGIBLE_TRANSPARENCY = 60;

/** The notes follow the last slider, so that none moves a slider during a drag. */
export function SurfaceCard(): ReactElement {
  const { t } = useTranslation();
  const { apiLevel } = useServices().device;
  const hasBlur = useDraftSelector(draft => draft.blur > 0);
  const isFaint = useDraftSelector(
    draft => draft.transparency > MAX_LEGIBLE_TRANSPARENCY,
  );
  return (
    <Card style={styles.card}>
      <DraftSlider
        field="transparency"
        maxValue={MAX_TRANSPARENCY}
        unit="percent"
      />
      <DraftSlider field="blur" maxValue={MAX_BLUR} />
      <DraftSlider
        field="cornerRadius"
        maxValue={MAX_CORNER_RADIUS}
        unit="dp"
      />
      {(isFaint || hasBlur) && (
        <View style={styles.notes}>
          {isFaint && <Note message={t('editor.transparencyNote')} />}
          {hasBlur && (
            <Note
              message={t(
                apiLevel >= WINDOW_BLUR_API
                  ? 'editor.blurNote'
                  : 'editor.blurNoteBeforeAndroid12',
              )}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, marginTop: 8, padding: 16, paddingBottom: 4 },
  notes: { gap: 8, paddingBottom: 12 },
});
