// By its path, since Paper's Babel plugin does not know this name and would bundle the whole library for it.
import { MD3LightTheme } from 'react-native-paper/lib/module/styles/themes/v3/LightTheme';
import { inkOn } from '@proof/domain/colour';

export const palette = {
  navy: '#003F75',
  slate: '#414757',
  ink: '#14181F',
  muted: '#5B6272',
  outline: '#747B8A',
  line: '#D9DEE6',
  page: '#F3F5F8',
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.6)',
  pressed: 'rgba(128, 140, 160, 0.3)',
  shadow: '0 1px 3px rgba(20, 24, 31, 0.16)',
  clear: 'transparent',
};

// `mark` is for strips and bars. `strong` carries white text, and reads as text on `tint`.
export const tones = {
  primary: { mark: palette.navy, strong: palette.navy, tint: '#E3ECF5' },
  neutral: { mark: '#868E9C', strong: palette.slate, tint: '#ECEEF2' },
  success: { mark: '#4CAF50', strong: '#256B2A', tint: '#E8F4E9' },
  warning: { mark: '#FF9800', strong: '#8F4E00', tint: '#FFF2DE' },
  danger: { mark: '#CD060E', strong: '#B8050D', tint: '#FBE9EA' },
};

export const stateTones = {
  scheduled: tones.primary,
  in_progress: tones.warning,
  completed: tones.success,
  missed: tones.danger,
  cancelled: tones.neutral,
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { control: 6, card: 10, pill: 999 };
export const size = { target: 48, topBar: 56, content: 760, wideScreen: 1024 };

// Paper's text and ripple read `onSurface`. Our own controls read the other two.
export const theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.navy,
    primaryContainer: tones.primary.tint,
    onSurface: palette.ink,
  },
};

/** The portal's theme: the company's colour in place of the navy, darkened if white on it would be hard to read. */
export function brandedTheme(brandColor) {
  const primary = inkOn(brandColor, palette.page);
  return { ...theme, colors: { ...theme.colors, primary, brand: brandColor } };
}
