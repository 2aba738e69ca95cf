/** Where a stand-in phone can be. */
export const POSITIONS = {
  'Helsinki, Mannerheimintie': {lat: 60.16815, lng: 24.94171},
  'Helsinki, Hakaniemi': {lat: 60.1781, lng: 24.9505},
  'Helsinki Airport': {lat: 60.3172, lng: 24.9633},
  Hyvinkää: {lat: 60.70822, lng: 24.94213},
  Tampere: {lat: 61.49827, lng: 23.77149},
  Vaasa: {lat: 63.0951, lng: 21.6165},
  Inari: {lat: 68.9059, lng: 27.0288},
  Tallinn: {lat: 59.437, lng: 24.7536},
};

export type PositionName = keyof typeof POSITIONS;
