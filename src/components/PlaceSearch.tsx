import {useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {Column} from './Layout';
import {PlaceResults} from './PlaceResults';
import {TextField, type TextFieldProps} from './TextField';

export function PlaceSearchField(props: TextFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      placeholder={t('places.placeholder')}
      autoFocus
      autoCorrect={false}
      autoComplete="street-address"
      clearButtonMode="while-editing"
      returnKeyType="search"
      {...props}
    />
  );
}

interface PlaceSearchProps extends Omit<
  ComponentProps<typeof PlaceResults>,
  'query'
> {
  label: string;
}

/** A search field above its results, for use inside a scroll view. */
export function PlaceSearch({label, ...props}: PlaceSearchProps) {
  const [query, setQuery] = useState('');
  return (
    <Column gap="md">
      <PlaceSearchField
        label={label}
        icon="search-outline"
        value={query}
        onChangeText={setQuery}
      />
      <PlaceResults query={query} {...props} />
    </Column>
  );
}
