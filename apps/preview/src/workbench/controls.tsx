import type { ReactElement, ReactNode } from 'react';

export function ControlGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className="control-group">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

function ControlRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <div className="control-row" role="group" aria-label={label}>
      <span>{label}</span>
      {children}
    </div>
  );
}

type ChoiceProps<Value> = { label: string; options: Record<string, Value>; value: Value; onChange(value: Value): void };

/** `options` maps each button's label to its value. */
export function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <ControlRow label={label}>
      <div className="segments">
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <button key={optionLabel} aria-pressed={optionValue === value} onClick={() => onChange(optionValue)}>
            {optionLabel}
          </button>
        ))}
      </div>
    </ControlRow>
  );
}

export function Actions({ label, actions }: { label: string; actions: Record<string, () => unknown> }): ReactElement {
  return (
    <ControlRow label={label}>
      <div className="actions">
        {Object.entries(actions).map(([actionLabel, runAction]) => (
          <button key={actionLabel} onClick={() => runAction()}>
            {actionLabel}
          </button>
        ))}
      </div>
    </ControlRow>
  );
}
