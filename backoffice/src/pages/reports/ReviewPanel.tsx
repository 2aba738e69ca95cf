import {Group, Stack, Text} from '@mantine/core';
import type {Schemas} from '../../../../src/api/types';
import {ActionButton} from '../../components/ActionButton';
import {Icon} from '../../components/Icon';
import {Panel} from '../../components/Panel';
import {Tag} from '../../components/Tag';
import {getColor} from '../../theme';

interface ReviewPanelProps {
  reportId: string;
  review: Schemas['ReportedReview'];
}

export function ReviewPanel({reportId, review}: ReviewPanelProps) {
  return (
    <Panel
      title="Review"
      aside={
        review.commentHidden && <Tag label="Text hidden" tone="neutral" />
      }>
      <Stack align="flex-start" gap="sm">
        <Group
          role="img"
          aria-label={`${review.stars} of 5 stars`}
          gap={2}
          c={getColor('star')}>
          {[1, 2, 3, 4, 5].map(star => (
            <Icon
              key={star}
              name={star <= review.stars ? 'star' : 'star-outline'}
            />
          ))}
        </Group>
        <Text className="typed-text" c={review.comment ? undefined : 'dimmed'}>
          {review.comment || 'No comment'}
        </Text>
        {review.comment && !review.commentHidden && (
          <ActionButton
            label="Hide text"
            variant="default"
            icon="eye-off-outline"
            isDestructive
            title="Hide this review’s text?"
            description="Riders and the driver will no longer see the comment. Its stars still count."
            successMessage="Review hidden"
            send={api =>
              api.post('/operator/reports/{report_id}/hide-review', {
                path: {report_id: reportId},
              })
            }
          />
        )}
      </Stack>
    </Panel>
  );
}
