export const MOOD_ICONS = {
  anxious: 'weather-windy',
  grieving: 'water-outline',
  angry: 'fire',
  confused: 'sign-direction',
  alone: 'weather-night',
  afraid: 'shield-outline',
};
