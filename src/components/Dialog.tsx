import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useIsNarrowScreen} from '../hooks/useScreenSize';
import {createStyleHook} from '../theme/ThemeContext';
import {radii, spacing, type Tone} from '../theme/tokens';
import {Button, type ButtonProps} from './Button';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Column} from './Layout';
import {Overlay} from './Overlay';
import {Text} from './Text';

interface DialogProps extends PropsWithChildren {
  isVisible: boolean;
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
  /** Without it the dialog only informs. */
  action?: ButtonProps;
  closeLabel?: string;
  onClose: () => void;
}

export function Dialog({
  isVisible,
  icon,
  tone = 'accent',
  title,
  body,
  action,
  closeLabel,
  onClose,
  children,
}: DialogProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Overlay isVisible={isVisible} onClose={onClose} style={styles.overlay}>
      <View style={[styles.dialog, isNarrowScreen && styles.wide]}>
        <ScrollView
          // A new message starts at its top.
          key={title}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled">
          <Column gap="sm" align="center">
            {!isNarrowScreen && <IconBadge name={icon} tone={tone} size={48} />}
            <Text
              variant="header"
              align="center"
              role="heading"
              maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            {body && (
              <Text
                color="secondary"
                align="center"
                maxFontSizeMultiplier={1.5}>
                {body}
              </Text>
            )}
          </Column>
          {children}
        </ScrollView>
        <Column gap="sm" style={styles.actions}>
          {action && (
            <Button
              variant={tone === 'error' ? 'danger' : 'primary'}
              {...action}
            />
          )}
          <Button
            variant="secondary"
            label={closeLabel ?? t(action ? 'common.cancel' : 'common.close')}
            onPress={onClose}
          />
        </Column>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(colors => ({
  overlay: {justifyContent: 'center', alignItems: 'center'},
  dialog: {
    flexShrink: 1,
    width: '86%',
    maxWidth: 380,
    marginVertical: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wide: {width: '94%'},
  content: {padding: 20, paddingBottom: spacing.sm, gap: spacing.md},
  actions: {padding: 20, paddingTop: spacing.sm},
}));
