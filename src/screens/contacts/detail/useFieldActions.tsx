import { useTranslation } from 'react-i18next';
import { IconButton, type RowProps } from '../../../components/ui';
import type { Contact } from '../../../domain/contact/types';
import { dialString } from '../../../domain/links/dialString';
import { targetsFor } from '../../../domain/links/targets';
import { mailAddress, mapUrl, webUrl } from '../../../domain/links/urls';
import { useContactActions } from '../../../hooks/useContactActions';
import { useCore } from '../../../hooks/useCore';
import { useToast } from '../../../hooks/useFeedback';
import type { FieldValue } from '../../../i18n/describeField';

/** What a tap on each kind of value does. Holding it copies it. */
export function useFieldActions(contact: Contact) {
  const { t } = useTranslation();
  const { clipboard, device } = useCore().services;
  const toast = useToast();
  const { start, openUrl } = useContactActions();

  function tapOn({ field, text, url }: FieldValue) {
    if (field === 'phones' && dialString(text))
      return () => start('call', text);
    if (field === 'emails' && mailAddress(text))
      return () => start('email', text);
    if (field === 'addresses')
      return () => openUrl(mapUrl(text, device.platform));
    const page = url && webUrl(url);
    return page ? () => openUrl(page) : undefined;
  }

  return (value: FieldValue): Partial<RowProps> | undefined => {
    const { text } = value;
    const onPress = tapOn(value);
    return (
      onPress && {
        onPress,
        onLongPress() {
          clipboard.write(text);
          toast({ message: t('contact.copied') });
        },
        beside: targetsFor(contact, 'text').some(
          target => target.value === text,
        ) && (
          <IconButton
            icon="chatbubble-outline"
            label={t('actions.named.text', { name: text })}
            onPress={() => start('text', text)}
          />
        ),
      }
    );
  };
}
