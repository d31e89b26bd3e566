import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import type { Tone } from '../../../theme/tones';
import type { IconName } from '../../../types/icon';
import type { NoticeId } from '../resultRows';
import { LeadingIcon } from './LeadingIcon';

/** A notice without a tone is a quiet status line. */
const NOTICE_STYLES: Record<NoticeId, { icon: IconName; tone?: Tone }> = {
  answersTip: { icon: 'calculator', tone: 'neutral' },
  failed: { icon: 'circle-alert' },
  fileLimit: { icon: 'info' },
  indexing: { icon: 'folder-search' },
  loading: { icon: 'loader' },
  noMatches: { icon: 'search-x' },
  offline: { icon: 'cloud-off' },
  prefixTip: { icon: 'zap', tone: 'neutral' },
  private: { icon: 'venetian-mask', tone: 'private' },
  privateTip: { icon: 'venetian-mask', tone: 'neutral' },
  switchedOff: { icon: 'toggle-left' },
  tooLong: { icon: 'triangle-alert', tone: 'warning' },
  typeToSearch: { icon: 'keyboard' },
  welcome: { icon: 'sparkles', tone: 'primary' },
};

interface NoticeRowProps {
  noticeId: NoticeId;
  values?: Record<string, string>;
}

export function NoticeRow({ noticeId, values }: NoticeRowProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = NOTICE_STYLES[noticeId];
  const { title, subtitle }: { title: string; subtitle?: string } = t(
    `search.notices.${noticeId}`,
    {
      returnObjects: true,
      replace: values,
    },
  );
  return (
    <ListRow
      title={title}
      titleColor={tone ? 'onSurface' : 'onSurfaceVariant'}
      subtitle={subtitle}
      leading={
        tone ? (
          <IconTile icon={icon} tone={tone} />
        ) : (
          <LeadingIcon name={icon} />
        )
      }
    />
  );
}
