import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `message` when it appears and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

/** As `useAnnouncement`, for a value that is on the screen from the start. */
export function useChangeAnnouncement(value: string): void {
  const previousValue = useRef(value);
  useEffect(() => {
    if (value !== previousValue.current) {
      previousValue.current = value;
      AccessibilityInfo.announceForAccessibility(value);
    }
  }, [value]);
}
