import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { Haptic, Haptics } from '../services/Device';

const FEEDBACK: Record<Haptic, HapticFeedbackTypes> = {
  tick: HapticFeedbackTypes.selection,
  tap: HapticFeedbackTypes.impactLight,
  lift: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  failure: HapticFeedbackTypes.notificationError,
};

export const haptics: Haptics = { play: haptic => trigger(FEEDBACK[haptic]) };
