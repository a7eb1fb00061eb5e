import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { TONES, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Notices stop under the header, so that they never cover its back arrow or actions. */
const HEADER_CLEARANCE = 68;

const NOTICE_CONFIG: ToastConfig = {
  info: (params) => <Notice {...params} tone="info" />,
  pass: (params) => <Notice {...params} tone="pass" />,
  warn: (params) => <Notice {...params} tone="warn" />,
  fail: (params) => <Notice {...params} tone="fail" />,
};

/** Displays what `showNotice` is given. It is mounted once, above the navigator. */
export function NoticeHost(): ReactElement {
  return (
    <Toast
      type="info"
      config={NOTICE_CONFIG}
      topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE}
    />
  );
}

function Notice({
  tone,
  text1,
  text2,
  isVisible,
  hide,
}: ToastConfigParams<unknown> & { tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const { fill, onFill, icon } = TONES[tone];
  return (
    <Pressable
      onPress={() => hide()}
      tabIndex={-1}
      role="status"
      aria-hidden={!isVisible}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={onFill} />
      <View style={layoutStyles.fill}>
        <AppText variant="label" color={onFill}>
          {text1}
        </AppText>
        {text2 ? (
          <AppText variant="caption" color={onFill} numberOfLines={4}>
            {text2}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  notice: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
  },
});
