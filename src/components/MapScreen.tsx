import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {MapCamera} from '../services/map';
import {createStyleHook} from '../theme/ThemeContext';
import {floatingShadow, radii, sizes, spacing} from '../theme/tokens';
import {ConnectionBanner} from './ConnectionBanner';
import {BackButton} from './Header';

const COLLAPSED_HEIGHT = 120;
const HANDLE_HEIGHT = 24;
const MIN_VISIBLE_MAP_HEIGHT = sizes.touchTarget + spacing.lg;

interface MapScreenProps extends PropsWithChildren {
  /** Renders the map; `padding` is the area that the buttons and the sheet cover. */
  renderMap: (padding: MapCamera['padding']) => ReactNode;
  hasBackButton?: boolean;
  /** Floats at the right edge above the sheet. */
  mapButton?: ReactNode;
  /** The main action, which stays in view while the sheet scrolls or collapses. */
  footer?: ReactNode;
}

/** A full-screen map under a draggable sheet that fits its children. */
export function MapScreen({
  renderMap,
  hasBackButton,
  mapButton,
  footer,
  children,
}: MapScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [screenHeight, setScreenHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [controlsHeight, setControlsHeight] = useState(0);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const collapsedHeight = COLLAPSED_HEIGHT + footerHeight;
  const snapPoints = useMemo(() => [collapsedHeight], [collapsedHeight]);
  const topPadding =
    insets.top + Math.max(MIN_VISIBLE_MAP_HEIGHT, controlsHeight + spacing.sm);
  const maxSheetHeight = Math.max(0, screenHeight - topPadding);
  const sheetHeight = isCollapsed
    ? collapsedHeight
    : Math.min(contentHeight + HANDLE_HEIGHT, maxSheetHeight);
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View
      style={styles.screen}
      onLayout={event => setScreenHeight(event.nativeEvent.layout.height)}>
      {renderMap({top: topPadding, bottom: sheetHeight})}
      <View
        style={[styles.top, {top: insets.top}]}
        onLayout={event => setControlsHeight(event.nativeEvent.layout.height)}>
        <ConnectionBanner />
        {hasBackButton && (
          <View style={styles.backButton}>
            <BackButton variant="floating" />
          </View>
        )}
      </View>
      {mapButton && sheetHeight < maxSheetHeight && (
        <View style={[styles.mapButton, {bottom: sheetHeight + spacing.lg}]}>
          {mapButton}
        </View>
      )}
      <BottomSheet
        index={1}
        snapPoints={snapPoints}
        topInset={topPadding}
        // The library ignores a move to position 0, which would leave a full sheet off the screen.
        maxDynamicContentSize={
          maxSheetHeight > 0 ? maxSheetHeight - 1 : undefined
        }
        animateOnMount={false}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={t('common.detailsSheet')}
        backgroundStyle={styles.sheet}
        handleIndicatorStyle={styles.handle}
        onChange={index => setIsCollapsed(index === 0)}>
        <BottomSheetScrollView
          onContentSizeChange={(_, height) => setContentHeight(height)}
          contentContainerStyle={styles.content}>
          {children}
          <View style={{height: footerHeight || bottomInset}} />
        </BottomSheetScrollView>
      </BottomSheet>
      {/* It covers the sheet instead of resizing its container, which can leave the sheet misplaced. */}
      {footer && (
        <View
          style={[styles.footer, {paddingBottom: bottomInset + spacing.md}]}
          onLayout={event =>
            setMeasuredFooterHeight(event.nativeEvent.layout.height)
          }>
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.inset},
  top: {position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none'},
  backButton: {
    alignSelf: 'flex-start',
    marginLeft: spacing.lg,
    marginTop: spacing.sm,
  },
  mapButton: {position: 'absolute', right: spacing.lg},
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  handle: {width: 40, backgroundColor: colors.border},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
