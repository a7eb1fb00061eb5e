import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layoutStyles } from '../../theme/layoutStyles';
import { ACTION_BUTTON_CLEARANCE, CONTENT_MAX_WIDTH, SPACING } from '../../theme/metrics';
import { useFallbackShortcut } from '../../utils/useShortcut';
import { ScreenHeader } from './ScreenHeader';
import { ScreenSubtitleContext } from './screenSubtitleContext';
import { useScreenInsets } from './useScreenInsets';

interface ScreenFrameProps {
  title: string;
  /** On a route with a `modelId`, it defaults to the model's name. */
  subtitle?: string | null;
  logo?: ReactNode;
  actions?: ReactNode;
  /** Replaces the default, which returns to the previous screen. */
  onBack?: () => void;
  /** Lays the children out in a padded, centred column that scrolls. */
  isScrollable?: boolean;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Floats over the content, as an `ActionButton` does. */
  overlay?: ReactNode;
  children?: ReactNode;
}

export function ScreenFrame({
  title,
  subtitle,
  logo,
  actions,
  onBack,
  isScrollable = false,
  footer,
  overlay,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useScreenInsets();
  const defaultSubtitle = useContext(ScreenSubtitleContext);
  const canGoBack = useRoute().name !== 'Library';
  const goBack = onBack ?? ((): void => navigation.goBack());
  useFallbackShortcut('back', goBack, canGoBack);

  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.screen}>
      <ScreenHeader
        title={title}
        subtitle={subtitle ?? defaultSubtitle}
        logo={logo}
        actions={actions}
        onBack={canGoBack ? goBack : undefined}
        style={[sidePadding, { paddingTop: insets.top }]}
      />
      <View style={[layoutStyles.fill, sidePadding, { paddingBottom: insets.bottom }]}>
        <View style={layoutStyles.fill}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[layoutStyles.content, overlay ? styles.underOverlay : null]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {overlay}
        </View>
        {footer ? (
          <View style={styles.footer}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  underOverlay: { paddingBottom: ACTION_BUTTON_CLEARANCE },
  footer: { borderTopWidth: 1, borderTopColor: colors.line },
  footerContent: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
