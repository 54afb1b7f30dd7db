import * as Haptics from 'expo-haptics';

const EFFECTS = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
};

export function triggerHaptic(effect: keyof typeof EFFECTS): void {
  void EFFECTS[effect]();
}
