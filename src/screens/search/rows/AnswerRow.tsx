import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import type { QuickAnswer } from '../../../search/findQuickAnswers';
import { useSearchActions } from '../useSearchActions';
import { ArithmeticAnswer } from './ArithmeticAnswer';

interface AnswerRowProps {
  answer: QuickAnswer;
}

export function AnswerRow({ answer }: AnswerRowProps): ReactElement {
  const { t } = useTranslation();
  const { contactNumber, openUrl, writeEmail } = useSearchActions();

  switch (answer.type) {
    case 'arithmetic':
      return (
        <ArithmeticAnswer
          expression={answer.expression}
          result={answer.result}
        />
      );
    case 'arithmeticError':
      return (
        <ListRow
          title={t('answers.noResult')}
          subtitle={t(`calculator.errors.${answer.error}`)}
          leading={<IconTile icon="calculator" tone="warning" />}
        />
      );
    case 'url':
      return (
        <ListRow
          title={answer.url.host}
          subtitle={answer.url.href}
          maxLineCount={2}
          leading={<IconTile icon="globe" tone="primary" />}
          trailing={<Badge label={t('common.open')} tone="primary" />}
          onPress={() => openUrl(answer.url.href)}
        />
      );
    case 'email':
      return (
        <ListRow
          title={answer.address}
          subtitle={t('answers.email')}
          maxLineCount={2}
          leading={<IconTile icon="mail" tone="primary" />}
          trailing={<Badge label={t('answers.write')} tone="primary" />}
          onPress={() => writeEmail(answer.address)}
        />
      );
    case 'phone':
      return (
        <ListRow
          title={answer.phoneNumber}
          subtitle={t('answers.phone')}
          maxLineCount={1}
          leading={<IconTile icon="hash" tone="primary" />}
          actions={
            <>
              <IconButton
                icon="message-square"
                iconSize={20}
                label={t('answers.message')}
                onPress={() => contactNumber('message', answer.phoneNumber)}
              />
              <IconButton
                icon="phone"
                iconSize={20}
                color="primary"
                label={t('answers.call')}
                onPress={() => contactNumber('call', answer.phoneNumber)}
              />
            </>
          }
        />
      );
  }
}
