export const SETTING_APPEARANCE = {
  animation: { icon: 'speedometer', tone: 'accent' },
  display: { icon: 'aspect-ratio', tone: 'accent' },
  dns: { icon: 'shield-lock-outline', tone: 'success' },
  adaptiveBattery: { icon: 'battery-heart-variant', tone: 'success' },
  doze: { icon: 'weather-night', tone: 'violet' },
} as const;
