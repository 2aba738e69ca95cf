import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import type {Place} from '../../../api/places';
import {Column, Row} from '../../../components/Layout';
import {ListRow, SectionTitle} from '../../../components/ListRow';
import {SavePlaceButton} from './SavePlaceButton';
import {usePlaceShortcuts} from './usePlaceShortcuts';

const SECTIONS = ['saved', 'recent'] as const;

export function ShortcutSections({
  onSelect,
}: {
  onSelect: (place: Place) => void;
}) {
  const {t} = useTranslation();
  const shortcuts = usePlaceShortcuts();
  return SECTIONS.filter(section => shortcuts[section].length > 0).map(
    section => (
      <Fragment key={section}>
        <SectionTitle title={t(`places.${section}.title`)} />
        {shortcuts[section].map(({key, title, subtitle, icon, place}) => (
          <Row key={key} gap="none">
            <Column fill>
              <ListRow
                icon={icon}
                tone="neutral"
                title={title}
                subtitle={subtitle}
                trailing={false}
                onPress={() => onSelect(place)}
              />
            </Column>
            {section === 'recent' && <SavePlaceButton place={place} />}
          </Row>
        ))}
      </Fragment>
    ),
  );
}
