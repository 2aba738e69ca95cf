import {useTranslation} from 'react-i18next';
import type {Schemas} from '../api/types';
import type {IconName} from './Icon';
import {Column} from './Layout';
import {ChoiceRow} from './ListRow';
import {Tag} from './Tag';

type Feature = Schemas['VehicleFeature'];

const FEATURE_ICONS: Record<Feature, IconName> = {
  wheelchair: 'accessibility-outline',
  childSeat: 'happy-outline',
  pet: 'paw-outline',
  largeLuggage: 'briefcase-outline',
};
const FEATURES = Object.keys(FEATURE_ICONS) as Feature[];

/** Tags for a wrapping row. */
export function FeatureTags({features}: {features: Feature[]}) {
  const {t} = useTranslation();
  return features.map(feature => (
    <Tag
      key={feature}
      icon={FEATURE_ICONS[feature]}
      label={t(`common.feature.${feature}`)}
    />
  ));
}

export function FeaturePicker({
  value,
  onChange,
}: {
  value: Feature[];
  onChange: (features: Feature[]) => void;
}) {
  const {t} = useTranslation();
  return (
    <Column>
      {FEATURES.map(feature => {
        const isChecked = value.includes(feature);
        return (
          <ChoiceRow
            key={feature}
            role="checkbox"
            icon={FEATURE_ICONS[feature]}
            title={t(`common.feature.${feature}`)}
            isChecked={isChecked}
            onPress={() =>
              onChange(
                isChecked
                  ? value.filter(item => item !== feature)
                  : [...value, feature],
              )
            }
          />
        );
      })}
    </Column>
  );
}
