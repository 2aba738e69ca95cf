import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '../theme/ThemeContext';
import {radii, spacing} from '../theme/tokens';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';
import {Overlay} from './Overlay';
import {Text} from './Text';

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  footer?: ReactNode;
  onClose: () => void;
}

/** A modal sheet for a choice or a short form. */
export function Sheet({
  isVisible,
  title,
  footer,
  onClose,
  children,
}: SheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay isVisible={isVisible} onClose={onClose} style={styles.overlay}>
      <Animated.View
        entering={FadeInDown}
        style={[styles.sheet, {paddingBottom: insets.bottom}]}>
        <Row justify="space-between" style={styles.header}>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyleHook(colors => ({
  overlay: {justifyContent: 'flex-end'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {padding: spacing.lg, paddingBottom: spacing.sm},
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
