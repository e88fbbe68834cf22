import { AccessibilityInfo } from 'react-native';

/** Announces text through the screen reader. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}
