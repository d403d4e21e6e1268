interface CheckboxFieldProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxField({
  label,
  isChecked,
  onChange,
}: CheckboxFieldProps) {
  return (
    <label className="panel-row">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
