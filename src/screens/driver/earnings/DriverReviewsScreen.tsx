import {useTranslation} from 'react-i18next';
import {useMe} from '../../../api/me';
import {useDriverProfile} from '../../../api/ratings';
import {EmptyState} from '../../../components/EmptyState';
import {Header} from '../../../components/Header';
import {QueryView} from '../../../components/QueryView';
import {RatingBreakdown} from '../../../components/RatingBreakdown';
import {ReviewList} from '../../../components/ReviewList';
import {Screen} from '../../../components/Screen';

export function DriverReviewsScreen() {
  const {t} = useTranslation();
  const query = useDriverProfile(useMe().id);
  return (
    <Screen
      header={<Header title={t('driver.reviews.title')} />}
      onRefresh={query.refetch}>
      <QueryView query={query}>
        {profile =>
          profile.ratingCount === 0 ? (
            <EmptyState
              icon="star-outline"
              tone="warning"
              title={t('driver.reviews.emptyTitle')}
              body={t('driver.reviews.emptyBody')}
            />
          ) : (
            <>
              <RatingBreakdown profile={profile} />
              <ReviewList reviews={profile.reviews} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
