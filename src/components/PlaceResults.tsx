import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {usePlaceResults, type Place, type PlaceResult} from '../api/places';
import {useDebouncedValue} from '../hooks/useDebouncedValue';
import {useFormatter} from '../hooks/useFormatter';
import {useIsNarrowScreen} from '../hooks/useScreenSize';
import {splitByMatch} from '../lib/highlight';
import type {Coordinates} from '../services/map';
import {spacing} from '../theme/tokens';
import {Divider} from './Card';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Column, Row} from './Layout';
import {ErrorNotice, Notice} from './Notice';
import {Skeleton} from './Skeleton';
import {Text} from './Text';
import {Touchable} from './Touchable';

const DEBOUNCE_DELAY_MS = 250;
/** A name with a highlighted part is not hyphenated, so it has to fit. */
const NAME_MAX_FONT_SCALE = 1.5;

const CATEGORY_ICONS: Record<PlaceResult['category'], IconName> = {
  address: 'location-outline',
  street: 'trail-sign-outline',
  locality: 'business-outline',
  airport: 'airplane-outline',
  station: 'train-outline',
  port: 'boat-outline',
  stop: 'bus-outline',
  hospital: 'medkit-outline',
  hotel: 'bed-outline',
  shop: 'bag-handle-outline',
  restaurant: 'restaurant-outline',
  other: 'flag-outline',
};

interface ResultRowProps {
  result: PlaceResult;
  query: string;
  onPress: () => void;
}

function ResultRow({result, query, onPress}: ResultRowProps) {
  const {t} = useTranslation();
  const {formatDecimal} = useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const {distanceKm} = result;
  const details = [
    result.name !== result.municipality && result.municipality,
    distanceKm !== null &&
      t('places.distance', {
        km:
          distanceKm < 10 ? formatDecimal(distanceKm) : Math.round(distanceKm),
      }),
    result.approximate && t('places.approximate'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      aria-label={`${result.name}, ${details}`}
      onPress={onPress}
      style={styles.row}>
      {!isNarrowScreen && (
        <IconBadge name={CATEGORY_ICONS[result.category]} tone="neutral" />
      )}
      <Column fill>
        <Text variant="lead" maxFontSizeMultiplier={NAME_MAX_FONT_SCALE}>
          {splitByMatch(result.name, query).map(({text, isMatch}, index) =>
            isMatch ? (
              <Text
                key={index}
                variant="heading"
                color="accent"
                maxFontSizeMultiplier={NAME_MAX_FONT_SCALE}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
        <Text variant="caption" color="secondary">
          {details}
        </Text>
      </Column>
    </Touchable>
  );
}

interface PlaceResultsProps {
  query: string;
  /** Nearer places rank higher and show their distance. */
  near?: Coordinates;
  onSelect: (place: Place) => void;
  /** A control at the end of each row. */
  renderAction?: (place: Place) => ReactNode;
  /** Shown while `query` is blank. */
  children?: ReactNode;
}

export function PlaceResults({
  query,
  near,
  onSelect,
  renderAction,
  children,
}: PlaceResultsProps) {
  const {t} = useTranslation();
  const searchedText = useDebouncedValue(query.trim(), DEBOUNCE_DELAY_MS);
  const results = usePlaceResults(searchedText, near);

  if (query.trim() === '') {
    return children;
  }
  if (results.error) {
    return <ErrorNotice error={results.error} onRetry={results.refetch} />;
  }
  if (searchedText === '' || !results.data) {
    return <Skeleton shape="row" />;
  }
  if (results.data.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="search-outline"
        title={t('places.noResults.title')}
        message={t('places.noResults.body')}
      />
    );
  }
  return (
    <Column>
      {results.data.map((result, index) => {
        const place = {label: result.label, lat: result.lat, lng: result.lng};
        return (
          <Fragment key={`${place.label} ${place.lat} ${place.lng}`}>
            {index > 0 && <Divider />}
            <Row gap="none">
              <ResultRow
                result={result}
                query={searchedText}
                onPress={() => onSelect(place)}
              />
              {renderAction?.(place)}
            </Row>
          </Fragment>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
});
