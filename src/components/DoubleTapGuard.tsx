import {useEffect, useState} from 'react';
import {View} from 'react-native';

const GUARD_DURATION_MS = 250;

/**
 * Covers its parent just after mounting, so that the second tap of a double tap
 * does not press the control that has appeared under the finger. Render it last.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isActive && (
      // Android removes a view that only affects layout unless `collapsable` is false.
      <View
        aria-hidden
        collapsable={false}
        testID="double-tap-guard"
        className="absolute inset-0"
      />
    )
  );
}
