import { GLView } from 'expo-gl';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { VIEWER_TEXT } from '../../constants/text/viewerText';
import { layoutStyles } from '../../theme/layoutStyles';
import { DARK_SCENE_COLORS, LIGHT_SCENE_COLORS } from '../../theme/sceneColors';
import { useTheme } from '../../theme/useTheme';
import type { SceneAppearance } from '../../viewer/modelScene';
import { CANVAS_CONTEXT_ATTRIBUTES } from '../../viewer/render/createRenderer';
import { Deferred } from '../common/Deferred';
import type { ViewportHandle } from './useViewport';
import { useViewportInput } from './useViewportInput';
import type { ViewportInput } from './viewportInput';
import { ViewportStatus } from './ViewportStatus';

/** Memoize `styleRules` and `clippingPlanes`: a new array draws a new frame. */
interface ViewportProps extends Omit<SceneAppearance, 'colors'>, ViewportInput {
  viewport: ViewportHandle;
  label?: string;
  /** Overlays, which position themselves absolutely. */
  children?: ReactNode;
}

export function Viewport({
  viewport,
  label = VIEWER_TEXT.viewport,
  styleRules,
  clippingPlanes,
  guidePlane,
  isFaded,
  children,
  ...input
}: ViewportProps): ReactElement {
  const { scene, size, loadState, setSize, setSurface } = viewport;
  const colors = useTheme().isDark ? DARK_SCENE_COLORS : LIGHT_SCENE_COLORS;
  const { gesture, surfaceRef } = useViewportInput(scene, input);

  useEffect(() => {
    scene?.setAppearance({ colors, styleRules, clippingPlanes, guidePlane, isFaded });
  }, [scene, colors, styleRules, clippingPlanes, guidePlane, isFaded]);

  useEffect(() => {
    if (size) scene?.setSize(size, PixelRatio.get());
  }, [scene, size]);

  const measureSurface = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that is covered by another one has no size on the web.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  };
  // Only the web's GLView reports a loss. Every platform calls `onContextCreate` after one.
  const webProps: object = {
    onContextLost: () => setSurface(null),
    webglContextAttributes: CANVAS_CONTEXT_ATTRIBUTES,
  };

  return (
    <View style={[styles.viewport, { backgroundColor: colors.background }]}>
      <View
        ref={surfaceRef}
        accessible
        focusable
        role="application"
        aria-label={label}
        aria-busy={loadState.status === 'loading' || loadState.status === 'building'}
        style={[styles.surface, { outlineColor: colors.selection }]}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={layoutStyles.fill}>
            {/* Creating a GL context blocks the thread, so it gets a task of its own. */}
            <Deferred>
              <GLView
                {...webProps}
                msaaSamples={0}
                onContextCreate={(gl) => setSurface({ gl })}
                onLayout={measureSurface}
                style={StyleSheet.absoluteFill}
              />
            </Deferred>
          </View>
        </GestureDetector>
      </View>
      <ViewportStatus viewport={viewport} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  surface: { flex: 1, outlineOffset: -2 },
});
