import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Icon } from '../design/Icon';
import { padding } from '../design/tokens';
import { useTrashFile } from './useTrashFile';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 120;

interface SwipeToTrashProps {
  fileId: string;
  children: ReactNode;
}

export function SwipeToTrash({ fileId, children }: SwipeToTrashProps): ReactNode {
  const trashFile = useTrashFile();
  const [translateX] = useState(() => new Animated.Value(0));
  const panGesture = usePanGesture({
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => translateX.setValue(Math.min(0, event.translationX)),
    onDeactivate(event) {
      if (!event.canceled && event.translationX < -DELETE_DISTANCE) trashFile(fileId);
      Animated.spring(translateX, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
    },
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false}>
        <Animated.View
          style={[
            styles.underlay,
            {
              opacity: translateX.interpolate({
                inputRange: [-DELETE_DISTANCE, 0],
                outputRange: [1, 0],
              }),
            },
          ]}
        >
          <Icon glyph={Trash} color="danger" size="large" />
        </Animated.View>
        <Animated.View style={{ transform: [{ translateX }] }}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  underlay: {
    bottom: 0,
    justifyContent: 'center',
    position: 'absolute',
    right: padding.page,
    top: 0,
  },
});
