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
  @apply max-sm:grow max-sm:basis-2/5 sm:w-38 2xl:w-44;
}

/* A map and a panel that fill the page. Alarms and notices above them make it scroll, not them shrink. */
@utility map-with-panel {
  @apply grid min-h-0 shrink-0 grow basis-184 grid-cols-1 grid-rows-2 gap-4 contain-size lg:basis-96 lg:grid-cols-[minmax(0,2fr)_minmax(23rem,1fr)] lg:grid-rows-1;
}
