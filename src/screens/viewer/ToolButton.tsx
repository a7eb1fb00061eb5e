import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Icon, type IconName } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { useViewerStyles } from './viewerStyles';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Defined only for a toggle. */
  isActive?: boolean;
}

export function ToolButton({ icon, label, onPress, isActive }: ToolButtonProps): ReactElement {
  const styles = useViewerStyles();
  const color = isActive ? 'onFill' : 'primary';
  return (
    <Touchable
      aria-label={label}
      isToggledOn={isActive}
      isFilled={isActive}
      onPress={onPress}
      style={[styles.toolButton, isActive && styles.activeToolButton]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}
