import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  Button,
  ChoiceRow,
  RowGroup,
  SearchField,
  Stack,
  Text,
} from '../../../components/ui';
import { normalizeName } from '../../../domain/contact/normalize';
import {
  countValues,
  CREATED_PERIODS,
  type Filters,
  type ValueField,
} from '../../../domain/listing/filters';
import { GUTTER } from '../../../theme';
import type { Filtering } from './useFiltering';

const VALUES_AT_A_TIME = 20;
const FEWEST_FOR_SEARCH = 8;
// A sheet that shrank with its matches would slip behind the keyboard.
const SEARCHABLE_SHARE_OF_SCREEN = 0.75;

interface ChoicesProps {
  filtering: Filtering;
  onChoose(changes: Filters): void;
}

interface ChoiceProps {
  title: string;
  count?: number;
  checked: boolean;
  onPress(): void;
}

function Choice({ count, ...props }: ChoiceProps) {
  const { t } = useTranslation();
  const subtitle =
    count === undefined ? undefined : t('common.contactCount', { count });
  return <ChoiceRow radio subtitle={subtitle} {...props} />;
}

export function PeriodChoices({ filtering, onChoose }: ChoicesProps) {
  const { t } = useTranslation();
  return (
    <RowGroup role="radiogroup">
      {[undefined, ...CREATED_PERIODS].map(created => (
        <Choice
          key={created ?? 'any'}
          title={t(
            created ? `filters.periods.${created}` : 'filters.any.created',
          )}
          count={created && filtering.preview({ created }).length}
          checked={filtering.filters.created === created}
          onPress={() => onChoose({ created })}
        />
      ))}
    </RowGroup>
  );
}

/** The companies or job titles of those who pass the other filters. */
export function ValueChoices({
  field,
  filtering: { filters, preview },
  onChoose,
}: ChoicesProps & { field: ValueField }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [wanted, setWanted] = useState(VALUES_AT_A_TIME);
  // The sheet starts to rise with the rows that it has room for.
  const limit = useDeferredValue(wanted, FEWEST_FOR_SEARCH);
  const values = useMemo(
    () => countValues(preview({ [field]: undefined }), field),
    [field, preview],
  );
  const sought = normalizeName(query);
  const chosen = normalizeName(filters[field] ?? '');
  const found = values.filter(({ key }) => key.includes(sought));
  const isSearchable = values.length >= FEWEST_FOR_SEARCH;
  return (
    <Stack
      gap={GUTTER}
      style={isSearchable && { minHeight: height * SEARCHABLE_SHARE_OF_SCREEN }}
    >
      {isSearchable && <SearchField value={query} onChangeText={setQuery} />}
      <RowGroup role="radiogroup">
        <Choice
          title={t(`filters.any.${field}`)}
          checked={chosen === ''}
          onPress={() => onChoose({ [field]: undefined })}
        />
        {found.slice(0, limit).map(({ key, value, count }) => (
          <Choice
            key={key}
            title={value}
            count={count}
            checked={key === chosen}
            onPress={() => onChoose({ [field]: value })}
          />
        ))}
      </RowGroup>
      {found.length === 0 && (
        <Text color="muted" align="center">
          {t(isSearchable ? 'common.noResults' : `filters.noValues.${field}`)}
        </Text>
      )}
      {found.length > limit && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          onPress={() => setWanted(limit + VALUES_AT_A_TIME)}
        />
      )}
    </Stack>
  );
}
