import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipLine, Deferred, Sheet } from '../../../components/ui';
import type { Filters, ValueField } from '../../../domain/listing/filters';
import { space, TOUCH } from '../../../theme';
import { PeriodChoices, ValueChoices } from './FilterChoices';
import type { Filtering } from './useFiltering';

type SheetName = ValueField | 'created';

function useTitles() {
  const { t } = useTranslation();
  return (name: SheetName) =>
    t(name === 'created' ? 'filters.created' : `fields.${name}`);
}

interface ChipsProps extends Pick<Filtering, 'filters' | 'change'> {
  open?: SheetName;
  onOpen(name: SheetName): void;
}

// Unlike the sheet, the chips do not change with each key of a search.
const Chips = memo(function Chips({
  filters,
  change,
  open,
  onOpen,
}: ChipsProps) {
  const { t } = useTranslation();
  const titleOf = useTitles();
  function sheetChip(name: SheetName, value: string | undefined) {
    const filter = titleOf(name);
    const inFull = value && t('filters.chosen', { filter, value });
    return (
      <Chip
        role="button"
        aria-checked={undefined}
        aria-label={inFull}
        aria-expanded={open === name}
        // Beside the birthday chip, "Today" alone would read as a birthday.
        label={(name === 'created' ? inFull : value) ?? filter}
        selected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => onOpen(name)}
      />
    );
  }

  return (
    <ChipLine>
      {sheetChip('company', filters.company)}
      {sheetChip('jobTitle', filters.jobTitle)}
      <Chip
        icon={filters.upcomingBirthday ? 'gift' : 'gift-outline'}
        label={t('filters.upcomingBirthday')}
        selected={filters.upcomingBirthday === true}
        onPress={() => change({ upcomingBirthday: !filters.upcomingBirthday })}
      />
      {sheetChip(
        'created',
        filters.created && t(`filters.periods.${filters.created}`),
      )}
    </ChipLine>
  );
});

/** The four filters. Three of them open a sheet of choices. */
export const FilterChips = memo(function FilterChips({
  filtering,
}: {
  filtering: Filtering;
}) {
  const { t } = useTranslation();
  const titleOf = useTitles();
  const [open, setOpen] = useState<SheetName>();
  const { filters, change } = filtering;

  function choose(changes: Filters) {
    change(changes);
    setOpen(undefined);
  }

  return (
    <View style={styles.bar}>
      <Deferred>
        <Chips filters={filters} change={change} open={open} onOpen={setOpen} />
      </Deferred>
      <Sheet
        visible={open !== undefined}
        title={open ? titleOf(open) : ''}
        subtitle={open === 'created' ? t('filters.createdHint') : undefined}
        onClose={() => setOpen(undefined)}
      >
        {open === 'created' ? (
          <PeriodChoices filtering={filtering} onChoose={choose} />
        ) : (
          open && (
            <ValueChoices
              key={open}
              field={open}
              filtering={filtering}
              onChoose={choose}
            />
          )
        )}
      </Sheet>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH, marginTop: space.xs },
});
