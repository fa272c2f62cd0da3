import { EventCategory } from '../types/event';

const lightColors = {
  background: '#F5F7FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEFF5',
  textPrimary: '#16202F',
  textSecondary: '#3D4B5F',
  textTertiary: '#5A687C',
  primary: '#2350B5',
  onPrimary: '#FFFFFF',
  primarySoft: '#E6EDFB',
  border: '#DFE5ED',
  borderStrong: '#8793A6',
  success: '#15703C',
  danger: '#B42830',
  dangerSoft: '#FCEBEC',
  warning: '#855000',
  warningSoft: '#FDF1DA',
  accent: '#F2BE63',
  illustrationLine: '#C3D0EB',
  scrim: '#0F141D80',
  shadow: '#16202F40',
  /** Background and text of a label that lies over a photo. */
  mediaOverlay: '#16202FD9',
  onMediaOverlay: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  categoryColors: Record<EventCategory, string>;
}

export const lightTheme: Theme = {
  colorScheme: 'light',
  colors: lightColors,
  categoryColors: {
    communication: '#1D5FBF',
    finance: '#15703C',
    children: '#9A4A0B',
    property: '#0B6B76',
    incident: '#B42830',
    court: '#6741C2',
    other: '#526074',
  },
};

export const darkTheme: Theme = {
  colorScheme: 'dark',
  colors: {
    ...lightColors,
    background: '#0F141D',
    surface: '#181F2B',
    surfaceMuted: '#232C3B',
    textPrimary: '#E9EDF3',
    textSecondary: '#C2CBD9',
    textTertiary: '#9AA6B8',
    primary: '#8FB2FF',
    onPrimary: '#0D1B3A',
    primarySoft: '#1D2C4D',
    border: '#2A3444',
    borderStrong: '#66738A',
    success: '#6FD39A',
    danger: '#FF9298',
    dangerSoft: '#3A1C22',
    warning: '#F2BE63',
    warningSoft: '#35290F',
    illustrationLine: '#3C4F78',
    scrim: '#000000A6',
    shadow: '#00000066',
  },
  categoryColors: {
    communication: '#86B8FF',
    finance: '#6FD39A',
    children: '#F5B072',
    property: '#63D0DC',
    incident: '#FF9298',
    court: '#BCA4FF',
    other: '#AAB5C6',
  },
};
