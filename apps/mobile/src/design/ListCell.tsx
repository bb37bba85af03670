import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The cell of a FlashList whose data can shrink. FlashList 2.3 throws when the layout event of a
 * removed cell arrives late, so this drops that event.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const isMountedRef = useRef(false);
  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return <View {...props} onLayout={event => isMountedRef.current && onLayout?.(event)} />;
}
