import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionSheet } from '../../components/PermissionSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useHasPermission } from '../../hooks/useHasPermission';
import { RowNote } from './RowNote';
import { useDraftField, useDraftSelector } from './useDraft';
import { getTwoRowSize } from './widgetSizes';

interface NowPlayingRowProps {
  /** A new config that starts with now playing on came from a template. */
  isNewConfig: boolean;
}

export function NowPlayingRow({
  isNewConfig,
}: NowPlayingRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useDraftField('showNowPlaying');
  const hasOneRow = useDraftSelector(
    ({ size }) => size !== getTwoRowSize(size),
  );
  const hasAccess = useHasPermission('notificationListener');
  const [isSheetOpen, setIsSheetOpen] = useState(
    isNewConfig && isOn && !hasAccess,
  );

  return (
    <>
      <SwitchRow
        icon="disc-3"
        title={t('editor.nowPlaying.title')}
        subtitle={t('editor.nowPlaying.hint')}
        isOn={isOn}
        onChange={isTurnedOn => {
          setIsOn(isTurnedOn);
          setIsSheetOpen(isTurnedOn && !hasAccess);
        }}
      />
      {isOn && !hasAccess && (
        <RowNote
          tone="warning"
          message={t('editor.nowPlaying.accessNote')}
          action={{
            label: t('editor.nowPlaying.allow'),
            onPress: () => setIsSheetOpen(true),
          }}
        />
      )}
      {isOn && hasOneRow && (
        <RowNote message={t('editor.nowPlaying.sizeNote')} />
      )}
      {isSheetOpen && (
        <PermissionSheet
          permission="notificationListener"
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
