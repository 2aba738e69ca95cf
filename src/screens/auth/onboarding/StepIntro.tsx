import Animated, {FadeInDown} from 'react-native-reanimated';
import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';

export function StepIntro({title, body}: {title: string; body: string}) {
  return (
    <Animated.View entering={FadeInDown}>
      <Column gap="sm">
        <Text variant="hero" role="heading">
          {title}
        </Text>
        <Text variant="lead" color="secondary" maxFontSizeMultiplier={1.4}>
          {body}
        </Text>
      </Column>
    </Animated.View>
  );
}
