import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import type { SourceResults } from '../../../search/sources/createSearchSources';
import type { ContactMethod } from '../useOpenActions';
import { useSearchActions } from '../useSearchActions';
import { ContactAvatar } from './ContactAvatar';
import { HighlightedText } from './HighlightedText';

interface ContactRowProps {
  match: SourceResults['contacts'];
  query: string;
}

/** Shows what matched when that is not the name, and otherwise the first number. */
function renderSubtitle({ match, query }: ContactRowProps): ReactNode {
  const matchedText = match.matchedKeyword ?? match.matchedPhoneNumber;
  if (matchedText) {
    return <HighlightedText text={matchedText} query={query} />;
  }
  const { phones } = match.item;
  // The label only helps to tell several numbers apart.
  return phones.length > 1
    ? [phones[0].number, phones[0].label].filter(Boolean).join(' · ')
    : phones.at(0)?.number;
}

export function ContactRow({ match, query }: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const { contactNumber, openContact, showSheet } = useSearchActions();
  const contact = match.item;

  const startContact = (method: ContactMethod): void => {
    if (contact.phones.length === 1) {
      contactNumber(method, contact.phones[0].number, {
        id: contact.id,
        query,
      });
    } else {
      showSheet({ type: 'phoneChoice', contact, method, query });
    }
  };

  return (
    <ListRow
      title={<HighlightedText text={contact.label} query={query} />}
      subtitle={renderSubtitle({ match, query })}
      maxLineCount={1}
      leading={<ContactAvatar contact={contact} />}
      onPress={() => openContact(contact.id, query)}
      actions={
        contact.phones.length > 0 && (
          <>
            <IconButton
              icon="message-square"
              iconSize={20}
              label={t('search.contact.message', { name: contact.label })}
              onPress={() => startContact('message')}
            />
            <IconButton
              icon="phone"
              iconSize={20}
              color="primary"
              label={t('search.contact.call', { name: contact.label })}
              onPress={() => startContact('call')}
            />
          </>
        )
      }
    />
  );
}
