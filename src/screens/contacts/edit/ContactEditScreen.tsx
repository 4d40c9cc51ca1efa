import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import { useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Panel, Row, RowGroup, Screen } from '../../../components/ui';
import { makeCard, type CardField } from '../../../domain/contact/card';
import { linkRecords } from '../../../domain/contact/linkRecords';
import type { Contact, Container } from '../../../domain/contact/types';
import {
  contactFormSchema,
  FORM_TEXTS,
  formOf,
  type ContactForm,
} from '../../../domain/editing/contactForm';
import { holdsWholeCards } from '../../../domain/merging/choosePrimary';
import { Problem } from '../../../domain/problem';
import { useContact } from '../../../hooks/useContact';
import { useBook, useCore } from '../../../hooks/useCore';
import { useAttempt, useToast } from '../../../hooks/useFeedback';
import type { ScreenProps } from '../../../navigation/routes';
import { addContact, editContact } from '../../../usecases/saveContact';
import { ContactAccounts } from '../detail/ContactPlaces';
import { AccountField } from './AccountField';
import { BirthdayFields } from './BirthdayFields';
import { DiscardGuard } from './DiscardGuard';
import { FormField } from './FormField';
import { LabeledRows } from './LabeledRows';

/** What read-only records add to a contact cannot be edited, so it is left out. */
function startingForm(contact: Contact | undefined, phone = ''): ContactForm {
  if (contact)
    return formOf(
      linkRecords(contact.records.filter(record => !record.readOnly)),
    );
  return {
    ...formOf(makeCard()),
    phones: [{ label: 'mobile', value: phone }],
    emails: [{ label: 'home', value: '' }],
  };
}

export function ContactEditScreen({
  route,
  navigation,
}: ScreenProps<'ContactEdit'>) {
  const { contactId, phone } = route.params ?? {};
  const { t } = useTranslation();
  const core = useCore();
  const attempt = useAttempt();
  const toast = useToast();
  const contact = useContact(contactId);

  const accounts = useBook(book => book.containers).filter(holdsWholeCards);
  const [account = accounts.find(({ isDefault }) => isDefault), setAccount] =
    useState<Container>();

  const [initial] = useState(() => startingForm(contact, phone));
  const form = useForm({
    defaultValues: initial,
    resolver: zodResolver(
      contactFormSchema(initial, core.services.clock.now()),
    ),
  });
  const { isSubmitting } = form.formState;
  const saved = useRef(false);

  function report(dropped: CardField[]) {
    const failure = dropped.length > 0;
    const heading = t(failure ? 'batch.exceptions.incomplete' : 'edit.saved');
    const fields = dropped.map(field => t(`fields.${field}`));
    toast({ message: [heading, ...fields].join('\n'), failure });
  }

  async function saveAndLeave(values: ContactForm) {
    if (contactId === undefined) {
      if (!account) throw new Problem('writeFailed');
      const added = await addContact(core, account.id, values);
      saved.current = true;
      navigation.replace('ContactDetail', { contactId: added.contact.id });
      report(added.dropped);
    } else {
      if (!contact) throw new Problem('contactGone');
      const { dropped } = await editContact(core, contact, initial, values);
      saved.current = true;
      navigation.goBack();
      if (!isEqual(form.getValues(), initial)) report(dropped);
    }
  }

  const submit = (afterwards?: () => Promise<void>) =>
    form.handleSubmit(values =>
      attempt(() => saveAndLeave(values).then(afterwards)),
    )();

  return (
    <Screen
      scroll
      title={t(contactId === undefined ? 'edit.newTitle' : 'edit.title')}
      footer={
        <Button
          label={t('common.save')}
          busy={isSubmitting}
          onPress={() => submit()}
        />
      }
    >
      <FormProvider {...form}>
        <DiscardGuard saved={saved} />
        <Panel>
          {FORM_TEXTS.map((name, index) => (
            <FormField
              key={name}
              name={name}
              next={FORM_TEXTS.at(index + 1)}
              label={t(`fields.${name}`)}
              autoCapitalize="words"
            />
          ))}
        </Panel>
        <LabeledRows list="phones" />
        <LabeledRows list="emails" />
        <BirthdayFields />
      </FormProvider>
      {contactId === undefined && account && (
        <AccountField
          accounts={accounts}
          chosen={account}
          onChoose={setAccount}
        />
      )}
      {contact && (
        <>
          <RowGroup>
            <Row
              icon="list-outline"
              title={t('edit.moreFields')}
              subtitle={t('edit.moreFieldsHint')}
              disabled={isSubmitting}
              onPress={() =>
                submit(() => core.services.addressBook.openSystemForm(contact))
              }
            />
          </RowGroup>
          <ContactAccounts contact={contact} />
        </>
      )}
    </Screen>
  );
}
