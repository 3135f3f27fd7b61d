import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  signalSave: () => impactAsync(ImpactFeedbackStyle.Light),
  signalAnswer: (isCorrect) =>
    notificationAsync(isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning),
};
