import {Text, Timeline} from '@mantine/core';
import {formatDateTime} from '../lib/format';

interface HistoryEvent {
  title: string;
  time: string;
  author?: string;
  note?: string | null;
}

export function History({events}: {events: HistoryEvent[]}) {
  return (
    <Timeline active={events.length} bulletSize={12} lineWidth={2}>
      {events.map(({title, time, author, note}, index) => (
        <Timeline.Item
          key={index}
          mt={index === 0 ? 0 : 'md'}
          title={
            <Text fw={700} lh={1}>
              {title}
            </Text>
          }>
          <Text size="xs" c="dimmed">
            {formatDateTime(time)}
            {author && ` · ${author}`}
          </Text>
          {note && (
            <Text className="typed-text" mt={4}>
              {note}
            </Text>
          )}
        </Timeline.Item>
      ))}
    </Timeline>
  );
}
