import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Speaks `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
