@import '@fontsource-variable/inter';
@import 'tailwindcss' source('.');
@config '../tailwind.config.js';

/* Widths at which the sidebar is a rail of icons. */
@custom-variant rail (@media (40rem <= width < 64rem));

@layer base {
  * {
    @apply border-border outline-offset-2 outline-primary;
  }

  body {
    @apply bg-background font-sans text-text antialiased;
  }

  :focus-visible {
    @apply outline-2;
  }

  button:enabled {
    @apply cursor-pointer;
  }
}

@utility link {
  @apply rounded-sm font-medium text-primary underline-offset-2 hover:underline;
}

/* Filters stand two abreast on a phone. */
@utility filter-width {
  @apply max-sm:grow max-sm:basis-2/5 sm:w-44;
}

/* A map that fills the page, with a panel beside it or, on a narrow screen, below it. */
@utility map-with-panel {
  @apply grid min-h-0 flex-1 grid-cols-1 grid-rows-[minmax(0,5fr)_minmax(0,4fr)] gap-4 lg:grid-cols-[minmax(0,1fr)_20rem] lg:grid-rows-1 xl:grid-cols-3;
}
