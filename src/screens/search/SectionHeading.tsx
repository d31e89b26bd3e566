import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import type { Heading } from './resultRows';
import { useSearchActions } from './useSearchActions';

export const SectionHeading = memo(function SectionHeadingView({
  titleId,
  action,
  scope,
}: Heading): ReactElement {
  const { t } = useTranslation();
  const { showScope, showSheet } = useSearchActions();
  const title = t(`search.groups.${titleId}`);

  return (
    <Section
      title={title}
      action={
        action && {
          label: t(`search.${action}`),
          accessibilityLabel:
            action === 'more'
              ? t('search.moreLabel', { group: title })
              : undefined,
          onPress: () =>
            action === 'clearHistory'
              ? showSheet({ type: 'clearHistory' })
              : showScope(scope ?? null),
        }
      }
    />
  );
});
