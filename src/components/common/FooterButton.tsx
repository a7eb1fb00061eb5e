import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { Button, type ButtonProps } from './Button';

/** For `ScreenFrame`'s footer. It fills a narrow screen, and sits at the right of a wide one. */
export function FooterButton(buttonProps: Omit<ButtonProps, 'style'>): ReactElement {
  const { isWide } = useLayout();
  return <Button {...buttonProps} style={isWide ? styles.wide : styles.narrow} />;
}

const styles = StyleSheet.create({
  narrow: { flexGrow: 1 },
  wide: { minWidth: 200 },
});
