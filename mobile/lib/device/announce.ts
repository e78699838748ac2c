import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say something. In a browser this does nothing, and live regions speak instead. */
export function announce(message: string) {
  AccessibilityInfo.announceForAccessibility(message);
}
