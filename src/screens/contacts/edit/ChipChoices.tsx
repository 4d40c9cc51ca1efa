import { useState, type ReactNode } from 'react';
import { Chip, Sheet, Stack } from '../../../components/ui';

interface ChipChoicesProps {
  title: string;
  value: string;
  options: readonly string[];
  nameOf(option: string): string;
  onChange(option: string): void;
  /** A last chip, which is told how to close the sheet. */
  extra?(close: () => void): ReactNode;
}

/** A chip that shows a choice, and opens a sheet of the others. */
export function ChipChoices({
  title,
  value,
  options,
  nameOf,
  onChange,
  extra,
}: ChipChoicesProps) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <Stack row>
      <Chip
        label={value === '' ? title : nameOf(value)}
        accessibilityHint={title}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} onClose={close} title={title}>
        <Stack row wrap style={{ rowGap: 0 }}>
          {options.map(option => (
            <Chip
              key={option}
              role="radio"
              label={nameOf(option)}
              selected={option === value}
              onPress={() => {
                onChange(option);
                close();
              }}
            />
          ))}
          {extra?.(close)}
        </Stack>
      </Sheet>
    </Stack>
  );
}
