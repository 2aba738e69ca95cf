import {screen} from '@testing-library/react-native';
import {renderDriverApp} from '../../../../dev/jest/driverScenarios';
import {pressControl} from '../../../../dev/jest/interactions';

async function openReviews(profile) {
  const {server} = await renderDriverApp();
  Object.assign(server.rider.driverProfile, profile);
  await pressControl('Earnings', 'tab');
  await pressControl('Reviews');
}

test('a review is listed with a way to report it', async () => {
  await openReviews({
    reviews: [
      {id: 'review-1', stars: 1, comment: 'Rude', createdOn: '2027-01-08'},
    ],
  });

  expect(screen.getByText('Rude')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /Report/})).toBeOnTheScreen();
});

test('a driver with no ratings sees no score', async () => {
  await openReviews({ratingAvg: null, ratingCount: 0, reviews: []});

  expect(screen.getByText('No reviews yet')).toBeOnTheScreen();
});
