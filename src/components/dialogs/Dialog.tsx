import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { SurfaceContext } from '../../theme/surfaceContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DialogHost, type DialogHostProps } from './DialogHost';

interface DialogProps extends DialogHostProps {
  /** Adds a button that calls `onClose`, before any `actions`. */
  closeLabel?: string;
  /** Buttons, in a row under the content. */
  actions?: ReactNode;
  /** Unset it when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
}

/** Visible while mounted. */
export function Dialog({
  title,
  onClose,
  isAtRoot,
  closeLabel,
  actions,
  isScrollable = true,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + SPACING.lg };
  return (
    <DialogHost title={title} onClose={onClose} isAtRoot={isAtRoot}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View onAccessibilityEscape={onClose} style={[styles.dialog, margins]}>
          <AppText
            role="heading"
            aria-level={2}
            variant="title"
            color="primary"
            style={styles.title}
          >
            {title}
          </AppText>
          <SurfaceContext value="surface">
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scroller}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.scroller, styles.content]}>{children}</View>
            )}
          </SurfaceContext>
          {closeLabel || actions ? (
            <View style={styles.actions}>
              {closeLabel ? (
                <Button
                  label={closeLabel}
                  variant="quiet"
                  onPress={onClose}
                  style={layoutStyles.fill}
                />
              ) : null}
              {actions}
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </DialogHost>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '91%',
    maxWidth: 440,
    flexShrink: 1,
    gap: SPACING.md,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  title: { paddingHorizontal: SPACING.lg, textAlign: 'center' },
  scroller: { flexGrow: 0, flexShrink: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
}));
