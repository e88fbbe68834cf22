import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}
