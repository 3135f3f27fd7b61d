import { Icon } from '../Icon.js';

const ICONS = {
  cached: 'check-circle-outline',
  downloading: 'progress-download',
  missing: 'cloud-download-outline',
};

export function ClipStateIcon({ clipState, size = 20, color = 'textMuted' }) {
  return <Icon name={ICONS[clipState]} size={size} color={color} />;
}
