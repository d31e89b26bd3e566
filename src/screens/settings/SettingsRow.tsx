import type { ReactElement, ReactNode } from 'react';
import { Chevron } from '../../components/Chevron';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { IconName } from '../../types/icon';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  trailing = <Chevron />,
  ...rowProps
}: SettingsRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} />}
      trailing={trailing}
    />
  );
}
