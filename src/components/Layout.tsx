import {View, type ViewProps, type ViewStyle} from 'react-native';
import {spacing, type Space} from '../theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'none',
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: LayoutProps) {
  const gapSize = gap === 'none' ? 0 : spacing[gap];
  const layout: ViewStyle = {
    rowGap: gapSize,
    columnGap: gapSize,
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

const ROW_STYLE: ViewStyle = {flexDirection: 'row'};

export function Row({
  gap = 'sm',
  align = 'center',
  style,
  ...props
}: LayoutProps) {
  return (
    <Column gap={gap} align={align} style={[ROW_STYLE, style]} {...props} />
  );
}
