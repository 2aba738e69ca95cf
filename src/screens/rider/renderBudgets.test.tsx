import {
  buildRiderOffer,
  buildTaxiPosition,
} from '../../../dev/fakeServer/records/requests';
import {buildRiderTrip} from '../../../dev/fakeServer/records/trips';
import {emitEvent} from '../../../dev/jest/interactions';
import {advanceTime} from '../../../dev/jest/renderApp';
import {renderOffers, renderWithTrips} from '../../../dev/jest/riderScenarios';
import * as textModule from '../../components/Text';

// Every visible part contains a Text, so its calls show which parts have rendered.
const textSpy = jest.spyOn(textModule, 'Text');

async function collectRenderedTexts(action: () => Promise<void>) {
  await advanceTime(1000);
  textSpy.mockClear();
  await action();
  return textSpy.mock.calls.map(([props]) => String(props.children));
}

test('a new offer renders one card', async () => {
  const {server} = await renderOffers({
    offers: [4000, 5000, 6000].map(priceCents => ({priceCents})),
  });

  const texts = await collectRenderedTexts(() =>
    emitEvent(
      server,
      'offer:new',
      buildRiderOffer({id: 'new', priceCents: 4500, etaMin: 15}),
    ),
  );

  expect(texts.filter(text => text.startsWith('€'))).toEqual(['€45']);
});

test('a countdown tick renders only the timer', async () => {
  await renderOffers({offers: [{}]});

  const texts = await collectRenderedTexts(() => advanceTime(1000));

  expect(texts).toEqual([expect.stringMatching(/^9:5\d$/)]);
});

test('a position renders only the taxi marker and the ETA', async () => {
  const {server} = await renderWithTrips(
    buildRiderTrip({position: buildTaxiPosition({etaMin: 4})}),
  );

  const texts = await collectRenderedTexts(() =>
    emitEvent(server, 'driver:position', buildTaxiPosition({etaMin: 3})),
  );

  expect(texts.sort()).toEqual(['3 min', 'Mikko arrives in 3 min']);
});
