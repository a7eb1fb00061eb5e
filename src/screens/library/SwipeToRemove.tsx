import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { useLibraryStyles } from './libraryStyles';

interface SwipeToRemoveProps {
  onRemove: () => void;
  /** A mouse drag ends with a click, which the content ignores while `isSwiping`. */
  children: (isSwiping: boolean) => ReactElement;
}

const MIN_SWIPE_DISTANCE = 120;

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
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
      onSwipeableClose={() => setIsSwiping(false)}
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
      {children(isSwiping)}
    </Swipeable>
  );
}
