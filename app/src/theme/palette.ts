export type ColorScheme = 'light' | 'dark';

export type Tone = 'neutral' | 'caution' | 'danger' | 'healthy';

/** The colours of log text: by its role, by its source, and for a terminal's own colours. */
export type LogInk =
  | ('plain' | 'strong' | 'faint' | 'error')
  | ('app' | 'router' | 'platform')
  | ('red' | 'green' | 'yellow' | 'blue' | 'magenta' | 'cyan');

/** Every pair of text and ground named here has a contrast of at least 4.5. */
export interface Palette {
  page: string;
  card: string;
  cardBorder: string;
  divider: string;
  field: string;
  scrim: string;
  shadow: string;
  text: string;
  muted: string;
  mutedOnField: string;
  accent: string;
  onAccent: string;
  accentText: string;
  /** `ansi` is black, red, green, yellow, blue, magenta, cyan and white. The terminal raises any that are too faint. */
  terminal: { background: string; foreground: string; cursor: string; selection: string; ansi: string[] };
  /** `text` reads on `fill`, and on the page and cards too. `dot` is for marks that carry no text. */
  tones: Record<Tone, { text: string; fill: string; dot: string }>;
  /** Each ink reads on the page, on a card and on `errorGround`. */
  log: { inks: Record<LogInk, string>; errorGround: string; hit: string; onHit: string };
}

export const palettes: Record<ColorScheme, Palette> = {
  light: {
    page: '#F9F9F9',
    card: '#FFFFFF',
    cardBorder: '#E5E7EB',
    divider: '#E5E7EB',
    field: '#F3F4F6',
    scrim: 'rgba(17, 24, 39, 0.45)',
    shadow: 'rgba(17, 24, 39, 0.2)',
    text: '#111827',
    muted: '#6B7280',
    mutedOnField: '#4B5563',
    accent: '#05E6F2',
    onAccent: '#111827',
    accentText: '#0E7490',
    terminal: {
      background: '#FFFFFF',
      foreground: '#111827',
      cursor: '#0E7490',
      selection: '#0891B2',
      ansi: ['#111827', '#B91C1C', '#166534', '#92400E', '#1D4ED8', '#9D174D', '#0E7490', '#6B7280'],
    },
    tones: {
      neutral: { text: '#1E40AF', fill: '#DBEAFE', dot: '#2563EB' },
      caution: { text: '#92400E', fill: '#FEF3C7', dot: '#D97706' },
      danger: { text: '#B91C1C', fill: '#FEE2E2', dot: '#DC2626' },
      healthy: { text: '#166534', fill: '#DCFCE7', dot: '#16A34A' },
    },
    log: {
      inks: {
        plain: '#1F2937',
        strong: '#000000',
        faint: '#636A77',
        error: '#991B1B',
        app: '#0E7490',
        router: '#1E40AF',
        platform: '#6B21A8',
        red: '#B91C1C',
        green: '#166534',
        yellow: '#854D0E',
        blue: '#1D4ED8',
        magenta: '#A21CAF',
        cyan: '#0E7490',
      },
      errorGround: '#FDECEC',
      hit: '#FDE047',
      onHit: '#111827',
    },
  },
  dark: {
    page: '#121212',
    card: '#1A1A1E',
    cardBorder: '#1A1A1E',
    divider: '#2A2A2E',
    field: '#2A2A2E',
    scrim: 'rgba(0, 0, 0, 0.65)',
    shadow: 'rgba(0, 0, 0, 0.6)',
    text: '#FFFFFF',
    muted: '#A1A1AA',
    mutedOnField: '#A1A1AA',
    accent: '#05E6F2',
    onAccent: '#111827',
    accentText: '#05E6F2',
    terminal: {
      background: '#0B0B0D',
      foreground: '#E4E4E7',
      cursor: '#05E6F2',
      selection: '#05E6F2',
      ansi: ['#3F3F46', '#FCA5A5', '#86EFAC', '#FBBF24', '#93C5FD', '#F0ABFC', '#67E8F9', '#FFFFFF'],
    },
    tones: {
      neutral: { text: '#BFDBFE', fill: '#1E3A8A', dot: '#60A5FA' },
      caution: { text: '#FBBF24', fill: '#78350F', dot: '#FBBF24' },
      danger: { text: '#FECACA', fill: '#7F1D1D', dot: '#F87171' },
      healthy: { text: '#86EFAC', fill: '#14532D', dot: '#4ADE80' },
    },
    log: {
      inks: {
        plain: '#D9D9DE',
        strong: '#FFFFFF',
        faint: '#90909A',
        error: '#FECACA',
        app: '#3DD6DF',
        router: '#9DBDF5',
        platform: '#CDB0F5',
        red: '#F87171',
        green: '#86EFAC',
        yellow: '#FCD34D',
        blue: '#7FB0FA',
        magenta: '#F0ABFC',
        cyan: '#67E8F9',
      },
      errorGround: '#2C1618',
      hit: '#FDE047',
      onHit: '#111827',
    },
  },
};
