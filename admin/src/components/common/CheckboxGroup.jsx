export function CheckboxGroup({ label, options, error, className, ...input }) {
  return (
    <fieldset className={className}>
      <legend className="mb-1 text-sm font-medium">{label}</legend>
      <div className="flex gap-1 sm:gap-2">
        {options.map((option) => (
          <label key={option.value} className="relative flex-1">
            <input
              {...input}
              type="checkbox"
              value={option.value}
              className="peer absolute inset-0 size-full cursor-pointer appearance-none rounded-lg"
            />
            <span className="flex h-11 items-center justify-center rounded-lg border border-outline text-sm font-medium peer-checked:border-primary peer-checked:bg-primary peer-checked:text-on-primary">
              {option.label}
            </span>
          </label>
        ))}
      </div>
      {error && (
        <p role="alert" className="mt-1 text-sm text-danger-text">
          {error}
        </p>
      )}
    </fieldset>
  );
}
