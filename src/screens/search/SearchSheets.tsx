import type { ReactElement } from 'react';
import { ClearHistorySheet } from '../../components/ClearHistorySheet';
import { EngineSheet } from '../../components/EngineSheet';
import { PermissionSheet } from '../../components/PermissionSheet';
import type { EngineId } from '../../constants/engines';
import type { ContactItem } from '../../search/sources/contactsSource';
import type { InstalledApp } from '../../services/apps';
import type { PermissionId } from '../../types/permission';
import { AppActionsSheet } from './AppActionsSheet';
import { PhoneChoiceSheet } from './PhoneChoiceSheet';
import type { ContactMethod } from './useOpenActions';

export type SearchSheet =
  | { type: 'engines' }
  | { type: 'clearHistory' }
  | { type: 'permission'; permission: PermissionId }
  | { type: 'appActions'; app: InstalledApp }
  | {
      type: 'phoneChoice';
      contact: ContactItem;
      method: ContactMethod;
      query: string;
    };

interface SearchSheetsProps {
  sheet: SearchSheet;
  engineId: EngineId;
  onSelectEngine: (engineId: EngineId) => void;
  onClose: () => void;
}

export function SearchSheets({
  sheet,
  engineId,
  onSelectEngine,
  onClose,
}: SearchSheetsProps): ReactElement {
  switch (sheet.type) {
    case 'engines':
      return (
        <EngineSheet
          selectedEngineId={engineId}
          onSelect={onSelectEngine}
          onClose={onClose}
        />
      );
    case 'clearHistory':
      return <ClearHistorySheet onClose={onClose} />;
    case 'permission':
      return (
        <PermissionSheet permission={sheet.permission} onClose={onClose} />
      );
    case 'appActions':
      return <AppActionsSheet app={sheet.app} onClose={onClose} />;
    case 'phoneChoice':
      return (
        <PhoneChoiceSheet
          contact={sheet.contact}
          method={sheet.method}
          query={sheet.query}
          onClose={onClose}
        />
      );
  }
}
