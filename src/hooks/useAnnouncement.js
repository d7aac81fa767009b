import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader say `message` whenever it changes, since iOS has no live regions. Other
 * tabs and the screens lower in the stack stay mounted, and say nothing.
 */
export function useAnnouncement(message) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const isInView = navigation?.isFocused() ?? true;
    if (message && isInView) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
