import {Badge} from '@mantine/core';
import type {Tone} from '../../../src/theme/tokens';
import {getToneStyle} from '../theme';

export interface TagProps {
  label: string;
  tone: Tone;
}

export function Tag({label, tone}: TagProps) {
  return (
    <Badge
      size="lg"
      radius="sm"
      fz="xs"
      px={10}
      tt="none"
      lts={0}
      miw="max-content"
      {...getToneStyle(tone)}>
      {label}
    </Badge>
  );
}
