import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Long enough for a sentence to finish before the next begins. */
const ANNOUNCEMENT_INTERVAL_MS = 7000;

/**
 * Has the screen reader speak `message` at once when `topic` changes, and otherwise at intervals
 * while it keeps changing.
 */
export function useSpokenGuidance(message: string, topic: string): void {
  const latestMessage = useRef(message);
  useEffect(() => {
    latestMessage.current = message;
  });

  useEffect(() => {
    let spokenMessage: string | null = null;
    const announceMessage = () => {
      if (latestMessage.current !== spokenMessage) {
        spokenMessage = latestMessage.current;
        AccessibilityInfo.announceForAccessibility(spokenMessage);
      }
    };
    announceMessage();
    const timer = setInterval(announceMessage, ANNOUNCEMENT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [topic]);
}
