import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const TYPING_PAUSE_MS = 900;

/** Has a screen reader say the message once it has stopped changing. */
export function useAnnouncement(message: string | false) {
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
