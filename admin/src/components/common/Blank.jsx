/** Stands where a list or a page has nothing to show, and says what to do next. */
export function Blank({ icon: Icon, title, hint, children }) {
  return (
    <div className="flex flex-col items-center px-6 py-12 text-center">
      <span className="rounded-full bg-primary-tint p-3 text-primary">
        <Icon />
      </span>
      <p className="mt-3 font-semibold">{title}</p>
      <p className="mt-1 max-w-sm text-sm text-text-muted">{hint}</p>
      {children && <div className="mt-4">{children}</div>}
    </div>
  );
}
