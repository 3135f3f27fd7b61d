import { View } from 'react-native';
import { AppText } from './AppText.js';

export function ScreenTitle({ title, subtitle }) {
  return (
    <View>
      <AppText variant="screenTitle" role="heading">
        {title}
      </AppText>
      {subtitle && (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}
