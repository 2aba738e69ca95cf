import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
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
  return (
    <Overlay isVisible={isVisible} onClose={onClose} style={styles.overlay}>
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled">
        <Column gap="sm" align="center">
          <IconBadge name={icon} tone={tone} size={48} />
          <Text variant="header" align="center" role="heading">
            {title}
          </Text>
          {body && (
            <Text color="secondary" align="center">
              {body}
            </Text>
          )}
        </Column>
        {children}
        <Column gap="sm">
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
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStyleHook(colors => ({
  overlay: {justifyContent: 'center', alignItems: 'center'},
  dialog: {
    flexGrow: 0,
    width: '86%',
    maxWidth: 380,
    marginVertical: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: {padding: 20, gap: spacing.lg},
}));
