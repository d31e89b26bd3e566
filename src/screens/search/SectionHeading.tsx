import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section';
import type { ResultSection } from './resultRows';
import { useSearchActions } from './useSearchActions';

interface SectionHeadingProps {
  heading: ResultSection['heading'];
}

export function SectionHeading({ heading }: SectionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { showScope, showSheet } = useSearchActions();
  if (!heading) {
    return <View style={styles.gap} />;
  }

  const { titleId, action } = heading;
  const title = t(`search.groups.${titleId}`);
  const runAction = (): void => {
    if (action?.type === 'clearHistory') {
      showSheet({ type: 'clearHistory' });
    } else {
      showScope(action?.scope ?? null);
    }
  };

  return (
    <Section
      title={title}
      action={
        action && {
          label: t(`search.${action.type}`),
          accessibilityLabel:
            action.type === 'more'
              ? t('search.moreLabel', { group: title })
              : undefined,
          onPress: runAction,
        }
      }
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: 12 },
});
