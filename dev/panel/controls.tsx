import { useState, type ReactNode } from 'react';

export function Group({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ToggleProps {
  label: string;
  initial?: boolean;
  onChange(value: boolean): unknown;
}

export function Toggle({ label, initial, onChange }: ToggleProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        defaultChecked={initial}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: Record<string, Value>;
  /** Left out, the control keeps its own state and starts on the first option. */
  value?: Value;
  onChange(value: Value): unknown;
}

export function Choice<const Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const names = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={
          value === undefined
            ? undefined
            : names.find(name => options[name] === value)
        }
        onChange={event => onChange(options[event.target.value])}
      >
        {names.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

/** A button. Text that its action returns, or its error, shows below it. */
export function Action({ label, run }: { label: string; run(): unknown }) {
  const [result, setResult] = useState<unknown>();
  return (
    <>
      <button
        onClick={() =>
          Promise.resolve().then(run).catch(String).then(setResult)
        }
      >
        {label}
      </button>
      {typeof result === 'string' && <output>{result}</output>}
    </>
  );
}
