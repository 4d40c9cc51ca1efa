import { useTranslation } from 'react-i18next';
import { Notice, Row } from '../../../components/ui';
import { planDelete } from '../../../domain/batches/planDelete';
import type { Contact } from '../../../domain/contact/types';
import { useBatch } from '../../../hooks/useBatch';
import { useBook } from '../../../hooks/useCore';
import { useAsk } from '../../../hooks/useFeedback';
import { useFormats } from '../../../hooks/useLocale';
import { useRoutes } from '../../../navigation/routes';

export function DeleteContactRow({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const format = useFormats();
  const routes = useRoutes();
  const ask = useAsk();
  const run = useBatch();
  const untouchable = useBook(book => book.containers).filter(({ id }) =>
    contact.records.some(each => each.readOnly && each.containerId === id),
  );

  async function remove() {
    const confirmed = await ask({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('deleteContact.title', { name: format.name(contact) }),
      message: t('batch.safeHint'),
      details: untouchable.map(account => (
        <Notice
          key={account.id}
          message={t('deleteContact.readOnlyStays', {
            account: format.inline(format.account(account)),
          })}
        />
      )),
      confirm: t('common.delete'),
    });
    if (!confirmed) return;
    routes.goBack();
    await run(planDelete([contact]));
  }

  return (
    <Row
      icon="trash-outline"
      tone="danger"
      title={t('deleteContact.action')}
      trailing={null}
      onPress={remove}
    />
  );
}
