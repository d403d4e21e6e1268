interface SubmitFieldProps {
  label: string;
  placeholder: string;
  /** The HTML `pattern` that the text must match. */
  pattern: string;
  buttonLabel: string;
  onSubmit(text: string): void;
}

export function SubmitField({
  label,
  buttonLabel,
  onSubmit,
  ...inputProps
}: SubmitFieldProps) {
  return (
    <form
      className="panel-row"
      action={form => onSubmit(String(form.get('text')).trim())}>
      <input name="text" aria-label={label} required {...inputProps} />
      <button>{buttonLabel}</button>
    </form>
  );
}
