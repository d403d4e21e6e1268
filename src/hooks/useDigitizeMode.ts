import {useState} from 'react';

interface DigitizeModeOptions {
  /** Called on every change of the mode. */
  clearFeedback: () => void;
  /** Called when the mode is switched on, to bring the 20 m circle into view. */
  showPosition: () => void;
}

/** Whether a tap on the map places a vertex. */
export function useDigitizeMode({
  clearFeedback,
  showPosition,
}: DigitizeModeOptions) {
  const [isDigitizing, setIsDigitizing] = useState(false);

  return {
    isDigitizing,
    stopDigitizing() {
      clearFeedback();
      setIsDigitizing(false);
    },
    toggleDigitizing() {
      clearFeedback();
      setIsDigitizing(!isDigitizing);
      if (!isDigitizing) {
        showPosition();
      }
    },
  };
}
