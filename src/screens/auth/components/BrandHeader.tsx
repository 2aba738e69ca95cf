import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {SignOutButton} from '../../../components/SignOutButton';
import {Text} from '../../../components/Text';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {createStyleHook} from '../../../theme/ThemeContext';
import {radii, spacing} from '../../../theme/tokens';

/** The logo and the name, with `children` or else a sign-out button at the other end. */
export function BrandHeader({children}: PropsWithChildren) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Row justify="space-between" style={styles.header}>
      <Row>
        <View style={styles.logo}>
          <Icon name="car-sport" size={22} color="star" />
        </View>
        {(children || !isNarrowScreen) && (
          <Text variant="title" color="primary" maxFontSizeMultiplier={1}>
            Kyytitori
          </Text>
        )}
      </Row>
      {children ?? <SignOutButton />}
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  header: {
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  logo: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.gradientEnd,
  },
}));
