import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../api/types';
import {useFormatter} from '../hooks/useFormatter';
import {sizes, spacing} from '../theme/tokens';
import {Divider} from './Card';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';
import {ReportSheet} from './ReportSheet';
import {Stars} from './Stars';
import {Text} from './Text';

function ReportButton({reviewId}: {reviewId: string}) {
  const {t} = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <IconButton
        variant="plain"
        icon="flag-outline"
        color="secondary"
        label={t('rider.driver.reportReview')}
        onPress={() => setIsReporting(true)}
      />
      <ReportSheet
        isVisible={isReporting}
        target={{reviewId}}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}

export function ReviewList({reviews}: {reviews: Schemas['Review'][]}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();

  return (
    <Column>
      <Text variant="heading" role="heading">
        {t('rider.driver.latestReviews')}
      </Text>
      {reviews.length === 0 && (
        <Text color="secondary" style={styles.empty}>
          {t('rider.driver.noReviews')}
        </Text>
      )}
      {reviews.map((review, index) => (
        <Fragment key={review.id}>
          {index > 0 && <Divider />}
          <Row gap="none" style={styles.header}>
            <Stars value={review.stars} />
            <Column fill>
              <Text variant="caption" color="secondary" align="right">
                {formatDate(review.createdOn)}
              </Text>
            </Column>
            <View style={styles.reportSlot}>
              {!!review.comment && <ReportButton reviewId={review.id} />}
            </View>
          </Row>
          {!!review.comment && (
            <Text style={styles.comment}>{review.comment}</Text>
          )}
        </Fragment>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: {marginTop: spacing.sm},
  header: {minHeight: sizes.touchTarget},
  reportSlot: {width: sizes.touchTarget, marginRight: -spacing.md},
  comment: {marginTop: -spacing.xs, marginBottom: spacing.md},
});
