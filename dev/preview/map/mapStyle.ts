import type {
  FilterSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import {darkColors, fonts, lightColors} from '../../../src/theme/tokens';
import {options} from '../options';

const PALETTES = {
  light: {
    water: '#C9DDF7',
    land: '#EEF1F6',
    park: '#D3EBD8',
    building: '#E0E5EE',
    rail: '#CDD4E0',
    street: '#FFFFFF',
  },
  dark: {
    water: '#0B1B36',
    land: '#131D2E',
    park: '#15342B',
    building: '#1C2942',
    rail: '#2A3750',
    street: '#2B3A57',
  },
};

function selectKind(kind: string): {
  id: string;
  source: string;
  filter: FilterSpecification;
} {
  return {id: kind, source: 'geography', filter: ['==', ['get', 'kind'], kind]};
}

function buildLineLayer(
  kind: string,
  color: string,
  width: number,
): LayerSpecification {
  return {
    ...selectKind(kind),
    type: 'line',
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 1.8],
        ['zoom'],
        11,
        width / 10,
        15,
        width,
      ],
    },
  };
}

export function buildMapStyle(
  isDark: boolean,
  route: number[][],
): StyleSpecification {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  const colors = isDark ? darkColors : lightColors;
  return {
    version: 8,
    sources: {
      geography: {
        type: 'geojson',
        data: options.hasGeography
          ? `${location.origin}/dev/preview/map/geography.json`
          : {type: 'FeatureCollection', features: []},
      },
      route: {type: 'geojson', data: {type: 'LineString', coordinates: route}},
    },
    layers: [
      {
        id: 'sea',
        type: 'background',
        paint: {'background-color': palette.water},
      },
      ...(['land', 'park', 'water', 'building'] as const).map(
        (kind): LayerSpecification => ({
          ...selectKind(kind),
          type: 'fill',
          paint: {'fill-color': palette[kind]},
        }),
      ),
      buildLineLayer('rail', palette.rail, 1),
      buildLineLayer('street', palette.street, 4),
      buildLineLayer('mainStreet', palette.street, 9),
      {
        ...selectKind('town'),
        type: 'symbol',
        maxzoom: 13,
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [fonts.medium],
          'text-size': 12,
          'text-padding': 24,
          'symbol-sort-key': ['-', 0, ['get', 'population']],
        },
        paint: {'text-color': colors.secondary},
      },
      {
        id: 'route',
        source: 'route',
        type: 'line',
        layout: {'line-cap': 'round'},
        paint: {
          'line-color': colors.primary,
          'line-width': 4,
          'line-dasharray': [0.2, 2],
        },
      },
    ],
  };
}
