import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, type IconName} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {createStyleHook} from '../theme/ThemeContext';
import {spacing} from '../theme/tokens';
import type {TabName} from './types';

const TAB_ICONS: Record<TabName, {selected: IconName; outline: IconName}> = {
  RiderHome: {selected: 'home', outline: 'home-outline'},
  RiderTrips: {selected: 'receipt', outline: 'receipt-outline'},
  DriverHome: {selected: 'home', outline: 'home-outline'},
  DriverTrips: {selected: 'car-sport', outline: 'car-sport-outline'},
  Earnings: {selected: 'wallet', outline: 'wallet-outline'},
  CompanyHome: {selected: 'business', outline: 'business-outline'},
  CompanyTripsTab: {selected: 'car-sport', outline: 'car-sport-outline'},
  FeesTab: {selected: 'document-text', outline: 'document-text-outline'},
  Profile: {selected: 'person', outline: 'person-outline'},
};

export function TabBar({
  state,
  navigation,
  insets,
  centerButton,
}: BottomTabBarProps & {centerButton?: ReactNode}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondary';
        const label = t(`common.tabs.${name}`);
        return (
          <Fragment key={route.key}>
            {index === state.routes.length / 2 && centerButton}
            <Touchable
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}>
              {isSelected && <View style={styles.indicator} />}
              <Icon
                name={TAB_ICONS[name][isSelected ? 'selected' : 'outline']}
                size={24}
                color={color}
              />
              <Text
                variant={isSelected ? 'tag' : 'caption'}
                color={color}
                maxFontSizeMultiplier={1}
                numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          </Fragment>
        );
      })}
    </View>
  );
}

export function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 20,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
}));
