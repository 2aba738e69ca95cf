import {Button, Group, NativeSelect, TextInput} from '@mantine/core';
import {useDebouncedCallback} from '@mantine/hooks';
import {useEffect, useRef, useState} from 'react';
import {useFilters} from '../hooks/useFilters';
import {t} from '../i18n';
import {Icon} from './Icon';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;
const INPUT_STYLES = {input: {height: 44}};

interface OptionFilterProps {
  /** The name of the URL parameter. */
  name: string;
  label: string;
  options: Record<string, {label: string}>;
}

interface ChipFilterProps extends OptionFilterProps {
  /** The label of the choice that leaves the parameter out. */
  defaultLabel?: string;
}

export function ChipFilter({
  name,
  label,
  options,
  defaultLabel = t('common.all'),
}: ChipFilterProps) {
  const {getOption, setFilter} = useFilters();
  const selectedValue = getOption(name, options) ?? '';
  const choices = [
    ['', {label: defaultLabel}] as const,
    ...Object.entries(options),
  ];
  return (
    <Group
      role="group"
      aria-label={label}
      gap="xs"
      mr="auto"
      w={{base: '100%', xs: 'auto'}}>
      {choices.map(([value, choice]) => (
        <Button
          key={value}
          radius="xl"
          // On a phone the chips fill their rows, so a wrapped chip does not stand alone.
          flex={{base: choices.length > 3 ? '1 0 40%' : 'auto', xs: 'none'}}
          px={{base: 'sm', xs: 'lg'}}
          variant={value === selectedValue ? 'filled' : 'default'}
          aria-pressed={value === selectedValue}
          onClick={() => setFilter(name, value)}>
          {choice.label}
        </Button>
      ))}
    </Group>
  );
}

export function SelectFilter({
  name,
  label,
  options,
  defaultLabel,
}: Required<ChipFilterProps>) {
  const {getOption, setFilter} = useFilters();
  return (
    <NativeSelect
      aria-label={label}
      w={{base: '100%', xs: 'auto'}}
      styles={INPUT_STYLES}
      value={getOption(name, options) ?? ''}
      onChange={event => setFilter(name, event.target.value)}
      data={[
        {value: '', label: defaultLabel},
        ...Object.entries(options).map(([value, option]) => ({
          value,
          label: option.label,
        })),
      ]}
    />
  );
}

export function SearchFilter({placeholder}: {placeholder: string}) {
  const {getText, setFilter} = useFilters();
  const appliedText = getText('q');
  const [text, setText] = useState(appliedText);
  const inputRef = useRef<HTMLInputElement>(null);
  const applyText = useDebouncedCallback(
    (value: string) => setFilter('q', value),
    SEARCH_DELAY_MS,
  );

  // While the field has focus, the URL lags behind the typing and must not overwrite it.
  useEffect(() => {
    if (document.activeElement !== inputRef.current) {
      setText(appliedText);
    }
  }, [appliedText]);

  return (
    <TextInput
      ref={inputRef}
      type="search"
      aria-label={t('common.search')}
      placeholder={placeholder}
      maxLength={MAX_SEARCH_LENGTH}
      w={{base: '100%', xs: 290}}
      styles={INPUT_STYLES}
      leftSection={<Icon name="search-outline" size={18} />}
      value={text}
      onChange={event => {
        setText(event.target.value);
        applyText(event.target.value);
      }}
    />
  );
}
