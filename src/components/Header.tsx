import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme/tokens';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';
import {Text} from './Text';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

interface BackButtonProps {
  variant?: 'inset' | 'floating';
  onBack?: () => void;
}

export function BackButton({variant, onBack}: BackButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      variant={variant}
      onPress={onBack ?? (() => navigation.goBack())}
    />
  );
}

/** The header of a stack screen. */
export function Header({
  title,
  trailing,
  onBack,
}: HeaderProps & Pick<BackButtonProps, 'onBack'>) {
  return (
    <Row gap="md" style={styles.header}>
      <BackButton onBack={onBack} />
      <Column fill>
        <Text variant="header" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

/** The header of a tab. */
export function TabHeader({title, trailing}: HeaderProps) {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text variant="hero" role="heading">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
