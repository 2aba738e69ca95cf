import {Center} from '@mantine/core';
import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type {Tone} from '../../../src/theme/tokens';
import {getToneStyle} from '../theme';

export type IconName = keyof typeof glyphs;

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({name, size = 20}: {name: IconName; size?: number}) {
  return (
    <span aria-hidden style={{font: `400 ${size}px/1 Ionicons`, flex: 'none'}}>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}

export function IconBadge({
  name,
  tone = 'accent',
}: {
  name: IconName;
  tone?: Tone;
}) {
  return (
    <Center w={48} h={48} bdrs="50%" flex="none" {...getToneStyle(tone)}>
      <Icon name={name} size={22} />
    </Center>
  );
}
