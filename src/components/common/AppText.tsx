import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/fonts';
import { useTheme } from '../../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return <Text {...textProps} style={[variantStyles[variant], { color: colors[color] }, style]} />;
}
