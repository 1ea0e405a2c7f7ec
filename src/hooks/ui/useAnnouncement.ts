import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak the non-empty `sentences` when they change. iOS has no live regions. */
export function useAnnouncement(sentences: readonly (string | null | undefined)[]): void {
  const announcement = sentences.filter(Boolean).join('. ');
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
}
