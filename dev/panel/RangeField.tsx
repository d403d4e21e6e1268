interface RangeFieldProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function RangeField({label, onChange, ...range}: RangeFieldProps) {
  return (
    <label className="panel-row">
      {label}
      <input
        type="range"
        {...range}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
    </label>
  );
}
