import {Group, Stack, Text} from '@mantine/core';
import type {Schemas} from '../../../../src/api/types';
import {ActionButton} from '../../components/ActionButton';
import {Icon} from '../../components/Icon';
import {Panel} from '../../components/Panel';
import {Tag} from '../../components/Tag';
import {t} from '../../i18n';
import {getColor} from '../../theme';

interface ReviewPanelProps {
  reportId: string;
  review: Schemas['ReportedReview'];
}

export function ReviewPanel({reportId, review}: ReviewPanelProps) {
  return (
    <Panel
      title={t('review.title')}
      aside={
        review.commentHidden && (
          <Tag label={t('review.hidden')} tone="neutral" />
        )
      }>
      <Stack align="flex-start" gap="sm">
        <Group
          role="img"
          aria-label={t('review.stars', {stars: review.stars})}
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
          {review.comment || t('review.noComment')}
        </Text>
        {review.comment && !review.commentHidden && (
          <ActionButton
            label={t('review.hide')}
            variant="default"
            icon="eye-off-outline"
            isDestructive
            title={t('review.hideTitle')}
            description={t('review.hideDescription')}
            successMessage={t('actions.reviewHidden')}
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
