import { useTranslation } from 'react-i18next';
import { ChoiceRow, Row, RowGroup, Section } from '../../components/ui';
import type { Contact } from '../../domain/contact/types';
import { targetFor, targetsFor } from '../../domain/links/targets';
import { useContactActions } from '../../hooks/useContactActions';
import { useCore } from '../../hooks/useCore';
import { useAttempt } from '../../hooks/useFeedback';
import { useFormats } from '../../hooks/useLocale';
import { useStar } from '../../hooks/useStar';
import { chooseTarget } from '../../usecases/favorites/stars';
import type { Move } from './FavoriteCard';

interface FavoriteOptionsProps {
  contact: Contact;
  isFirst: boolean;
  isLast: boolean;
  onMove(contact: Contact, move: Move): void;
  onUnstar(): void;
}

/** Which number or address each button uses, where there is a choice, and the card's place. */
export function FavoriteOptions({
  contact,
  isFirst,
  isLast,
  onMove,
  onUnstar,
}: FavoriteOptionsProps) {
  const { t } = useTranslation();
  const core = useCore();
  const format = useFormats();
  const attempt = useAttempt();
  const { actions } = useContactActions();
  const { choices, toggle, starred } = useStar(contact);
  return (
    <>
      {actions.map(action => {
        const targets = targetsFor(contact, action);
        const chosen = targetFor(contact, action, choices)?.value;
        const title = t(`favorites.uses.${action}`);
        return (
          targets.length > 1 && (
            <Section key={action} title={title}>
              <RowGroup role="radiogroup" aria-label={title}>
                {targets.map(({ label, value }, index) => (
                  <ChoiceRow
                    key={index}
                    radio
                    checked={
                      index ===
                      targets.findIndex(target => target.value === chosen)
                    }
                    title={format.ltr(value)}
                    subtitle={format.label(label)}
                    onPress={() =>
                      attempt(() =>
                        chooseTarget(core, contact.id, action, value),
                      )
                    }
                  />
                ))}
              </RowGroup>
            </Section>
          )
        );
      })}
      <RowGroup>
        <Row
          icon="arrow-up"
          tone="neutral"
          title={t('favorites.moveUp')}
          trailing={null}
          disabled={isFirst}
          onPress={() => onMove(contact, 'moveUp')}
        />
        <Row
          icon="arrow-down"
          tone="neutral"
          title={t('favorites.moveDown')}
          trailing={null}
          disabled={isLast}
          onPress={() => onMove(contact, 'moveDown')}
        />
        <Row
          icon="star-outline"
          tone="danger"
          title={t('favorites.unstar')}
          trailing={null}
          disabled={!starred}
          onPress={() => {
            onUnstar();
            toggle();
          }}
        />
      </RowGroup>
    </>
  );
}
