import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { useLibraryStyles } from './libraryStyles';

const MIN_SWIPE_DISTANCE = 120;

export function SwipeToRemove({
  onRemove,
  children,
}: PropsWithChildren<{ onRemove: () => void }>): ReactElement {
  const styles = useLibraryStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.swipeContainer}
      childrenContainerStyle={styles.stretch}
      rightThreshold={MIN_SWIPE_DISTANCE}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onRemove();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.swipeAction}>
          <Icon name="trash-can-outline" color="onFill" />
          <AppText variant="label" color="onFill">
            {COMMON_TEXT.remove}
          </AppText>
        </View>
      )}
    >
      {/* A mouse drag would otherwise end as a click on the card. */}
      <View style={[styles.stretch, { pointerEvents: isSwiping ? 'none' : 'auto' }]}>
        {children}
      </View>
    </Swipeable>
  );
}
